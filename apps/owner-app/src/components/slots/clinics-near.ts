import type { Clinic } from '@pet-clinic/contracts/clinics';

export function clinicsNear(origin: Clinic, clinics: Clinic[]): Clinic[] {
  return clinics.filter((clinic) => clinic.city === origin.city).slice(0, 3);
}

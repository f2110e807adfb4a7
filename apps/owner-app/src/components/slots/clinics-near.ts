import type { Clinic } from '@pet-clinic/contracts/clinics';
import { kmBetween, nearestFirst } from '@pet-clinic/contracts/distance';

const NEARBY_KM = 30;

/** The three nearest clinics within a short drive, across city borders. */
export function clinicsNear(origin: Clinic, clinics: Clinic[]): Clinic[] {
  return nearestFirst(origin, clinics)
    .filter((clinic) => kmBetween(origin, clinic) <= NEARBY_KM)
    .slice(0, 3);
}

import type { Clinic } from './clinics';
import { nearestFirst, type Point } from './distance';
import { openStateAt } from './hours';
import type { Moment } from './india-time';

/** The clinics that will answer, in the order to call them. Empty when the caller cannot be placed. */
export function emergencyOrder(
  clinics: readonly Clinic[],
  now: Moment,
  { position, city }: { position?: Point; city?: string },
): Clinic[] {
  const answering = clinics.filter((clinic) => clinic.emergency24x7 || openStateAt(clinic, now).isOpen);
  if (position) return nearestFirst(position, answering);

  const inCity = clinics.find((clinic) => clinic.city === city);
  if (!inCity) return [];
  const rank = (clinic: Clinic): number => (clinic.city !== city ? 2 : clinic.emergency24x7 ? 0 : 1);
  return nearestFirst(inCity, answering).sort((one, other) => rank(one) - rank(other));
}

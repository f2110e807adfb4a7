import type { Clinic } from '@pet-clinic/contracts/clinics';
import { kmBetween, nearestFirst, type Point } from '@pet-clinic/contracts/distance';
import { openStateAt } from '@pet-clinic/contracts/hours';
import { epochMs } from '@pet-clinic/contracts/india-time';
import { namesOfCity, placeKey } from '@pet-clinic/contracts/places';

import { citiesOf, FAR_KM } from './clinic-facts';

export interface ClinicFilters {
  text: string;
  openNow?: boolean;
  allHours?: boolean;
  city?: string;
  soonestFirst?: boolean;
}

export const NO_FILTERS: ClinicFilters = { text: '' };

export function passesFilters(clinic: Clinic, filters: ClinicFilters, now: number): boolean {
  const names = [clinic.name, clinic.area, ...namesOfCity(clinic.city)].map(placeKey);
  return (
    filters.text.split(/[\s,]+/).every((word) => names.some((name) => name.includes(placeKey(word)))) &&
    (!filters.city || clinic.city === filters.city) &&
    (!filters.allHours || clinic.emergency24x7) &&
    (!filters.openNow || openStateAt(clinic, now).isOpen)
  );
}

interface Ordering {
  position?: Point;
  homeCity?: string;
  /** Each clinic's earliest start, when sorting by soonest. */
  starts?: Map<string, string>;
}

/** One run with the nearest first or, with no position, a group for each city. */
export function arrangeClinics(
  clinics: Clinic[],
  { position, homeCity, starts }: Ordering,
): { city?: string; members: Clinic[] }[] {
  const startOf = ({ id }: Clinic): number => {
    const start = starts?.get(id);
    return start ? epochMs(start) : Number.MAX_SAFE_INTEGER;
  };
  // An earlier time in a distant city is no use, so soonest ranks the clinics within reach first.
  const farness = (clinic: Clinic): number =>
    Number(position !== undefined && kmBetween(position, clinic) > FAR_KM);
  const ordered = (position ? nearestFirst(position, clinics) : [...clinics]).sort(
    (one, other) => farness(one) - farness(other) || startOf(one) - startOf(other),
  );
  if (position) return [{ members: ordered }];
  return citiesOf(clinics, homeCity).map((city) => ({
    city,
    members: ordered.filter((clinic) => clinic.city === city),
  }));
}

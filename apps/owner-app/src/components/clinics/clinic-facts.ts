import type { Clinic } from '@pet-clinic/contracts/clinics';
import { kmBetween } from '@pet-clinic/contracts/distance';
import { closureOn, openStateAt } from '@pet-clinic/contracts/hours';
import { DAY_MS, indiaClock, indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';

import type { Fix } from '@/device/location';
import { translator } from '@/i18n';
import { clockText, dayText, withZone } from '@/i18n/time-text';

/** Beyond this, a clinic is out of everyday reach. */
export const FAR_KM = 50;

const hourText = (moment: number): string => withZone(clockText(indiaClock(moment), { short: true }));

function comingText(moment: number, now: number): string {
  const [date, today, time] = [indiaDate(moment), indiaDate(now), hourText(moment)];
  if (date === today) return time;
  return date === shiftDate(today, 1)
    ? translator.t('clinics.status.tomorrow', { time })
    : translator.t('clinics.status.onDay', { day: dayText(date), time });
}

/** "Open until 9 pm" or "Opens tomorrow 9 am". */
export function openingText(clinic: Clinic, now: number): string {
  const { isOpen, changesAt } = openStateAt(clinic, now);
  if (changesAt === undefined)
    return translator.t(isOpen ? 'clinics.status.alwaysOpen' : 'clinics.status.closed');
  const time = isOpen && changesAt - now < DAY_MS ? hourText(changesAt) : comingText(changesAt, now);
  if (isOpen) return translator.t('clinics.status.openUntil', { time });
  const next = translator.t('clinics.status.opens', { time });
  return closureOn(clinic, indiaDate(now)) ? translator.t('clinics.status.closedToday', { next }) : next;
}

export const kmText = (km: number): string =>
  km.toLocaleString('en-IN', { maximumFractionDigits: km < 10 ? 1 : 0 });

/** "Baner, Pune · 2.4 km" */
export function placeText(clinic: Clinic, position?: Fix): string {
  const place = translator.t('clinics.place', { area: clinic.area, city: clinic.city });
  if (!position) return place;
  const km = kmBetween(position, clinic);
  const distance = position.isApproximate
    ? translator.t('clinics.aboutKm', { km: kmText(Math.max(1, Math.round(km))) })
    : translator.t('clinics.km', { km: kmText(km) });
  return `${place} · ${distance}`;
}

/** In alphabetical order, but with `first` leading. */
export const citiesOf = (clinics: Clinic[], first?: string): string[] =>
  [...new Set(clinics.map(({ city }) => city))].sort(
    (one, other) => Number(other === first) - Number(one === first) || one.localeCompare(other),
  );

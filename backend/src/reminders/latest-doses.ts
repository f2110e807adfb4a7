import { asciiDigits } from '@pet-clinic/contracts/typed-input';

import type { Dose } from '../common/events';

const DOSE_NUMBER = /\b((\d(st|nd|rd|th)|first|second|third) (dose|shot|booster)|(dose|shot|booster) \d)\b/g;
const FILLER = /\b(vaccin(e|ation)s?|booster|dose|shot|injection|annual|yearly)\b/g;

/** The same for "Rabies", "anti-rabies vaccine (ARV)" and "RABIES (2nd dose)", and for "7-in-1" and "7 in 1". */
function vaccineKey(name: string): string {
  const words = asciiDigits(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/\b(anti ?rabies|arv)\b/g, 'rabies');
  const telling = words.replace(DOSE_NUMBER, '').replace(FILLER, '');
  return (telling.trim() || words).replaceAll(' ', '').replace(/(rabies)+/, 'rabies');
}

// Two records of one day are one dose: the one that names a later due date wins, and then the first made.
const byRecency = (a: Dose, b: Dose): number =>
  a.date.localeCompare(b.date) ||
  (a.nextDueDate ?? '').localeCompare(b.nextDueDate ?? '') ||
  b.recordId.localeCompare(a.recordId);

/** The newest dose of each vaccine. */
export function latestDoses(doses: Dose[]): Dose[] {
  return [
    ...new Map([...doses].sort(byRecency).map((dose) => [vaccineKey(dose.vaccineName), dose])).values(),
  ];
}

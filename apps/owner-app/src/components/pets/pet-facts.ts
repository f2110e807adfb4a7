import { indiaDate, type Moment } from '@pet-clinic/contracts/india-time';
import type { Pet } from '@pet-clinic/contracts/pets';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { parseISO } from 'date-fns/parseISO';

import { translator } from '@/i18n';

/** In the unit that vets use at that age: weeks, then months, then years. */
function ageText(dob: string, now: Moment): string {
  const [born, today] = [parseISO(dob), parseISO(indiaDate(now))];
  const months = differenceInMonths(today, born);
  if (months >= 24) return translator.t('pets.age.years', { count: Math.floor(months / 12) });
  if (months >= 4) return translator.t('pets.age.months', { count: months });
  return translator.t('pets.age.weeks', { count: differenceInWeeks(today, born) });
}

/** "Dog · Indie". */
export function kindText({ species, breed }: Pet): string {
  return [translator.t(`common.species.${species}`), breed].filter(Boolean).join(' · ');
}

/** "Male · 3 years · 12.5 kg · Neutered", leaving out what is not known. */
export function factsText({ sex, dob, weightKg, neutered }: Pet, now: Moment): string {
  return [
    sex !== 'unknown' && translator.t(`pets.sex.${sex}`),
    dob && ageText(dob, now),
    weightKg && translator.t('pets.weight', { kg: weightKg }),
    neutered && translator.t('pets.neutered'),
  ]
    .filter(Boolean)
    .join(' · ');
}

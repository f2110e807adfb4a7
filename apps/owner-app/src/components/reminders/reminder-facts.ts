import type { ServiceCategory } from '@pet-clinic/contracts/clinics';
import { DAY_MS, epochMs, indiaDate, type Moment } from '@pet-clinic/contracts/india-time';
import type { Reminder, ReminderType } from '@pet-clinic/contracts/reminders';

import type { GlyphName } from '@/design/icons';
import type { Tint } from '@/design/tokens';
import { translator } from '@/i18n';
import { dateText, momentText } from '@/i18n/time-text';

/** Each type's look, and the kind of visit that answers it. */
export const REMINDER_KINDS: Record<
  ReminderType,
  { icon: GlyphName; tint: Tint; category?: ServiceCategory }
> = {
  vaccination: { icon: 'vaccination', tint: 'success', category: 'vaccination' },
  checkup: { icon: 'checkup', tint: 'primary', category: 'consultation' },
  grooming: { icon: 'grooming', tint: 'warning', category: 'grooming' },
  custom: { icon: 'reminder', tint: 'neutral' },
};

/** "Vaccination · 7 Jan 2027 · Every 365 days" */
export function reminderDetails({ type, dueAt, repeatDays, visitId }: Reminder): string {
  const parts = visitId
    ? [translator.t('reminders.bookedVisit'), momentText(dueAt)]
    : [translator.t(`reminders.types.${type}`), dateText(indiaDate(dueAt))];
  if (repeatDays) parts.push(translator.t('reminders.repeats', { count: repeatDays }));
  return parts.join(' · ');
}

export function urgencyOf({ dueAt }: Reminder, now: Moment): { label: string; tint: Tint } {
  const count = (epochMs(indiaDate(dueAt)) - epochMs(indiaDate(now))) / DAY_MS;
  if (count < 0) return { label: translator.t('reminders.overdue'), tint: 'danger' };
  return {
    label: count === 0 ? translator.t('reminders.dueToday') : translator.t('reminders.dueIn', { count }),
    tint: 'warning',
  };
}

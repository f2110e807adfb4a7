import type { Reminder, ReminderPatch } from '@pet-clinic/contracts/reminders';

import { finishReminder, reopenReminder } from './finish-reminder';
import { presentReminder, requireReminder } from './read-reminders';
import { updateReminder } from './write-reminder';
import type { UnitOfWork } from '../common/unit-of-work';

const EDITABLE = ['type', 'title', 'dueAt', 'repeatDays'] as const;

export async function changeReminder(
  unit: UnitOfWork,
  userId: string,
  id: string,
  { done, ...details }: ReminderPatch,
): Promise<Reminder> {
  const stored = await requireReminder(unit, userId, id);
  const wanted = { ...stored, ...details };
  const reminder = await updateReminder(unit, stored, {
    ...details,
    edited: stored.edited || EDITABLE.some((field) => wanted[field] !== stored[field]),
    isAftercare: stored.isAftercare && wanted.type === stored.type,
  });
  if (done === undefined) return presentReminder(reminder);
  return presentReminder(await (done ? finishReminder : reopenReminder)(unit, reminder));
}

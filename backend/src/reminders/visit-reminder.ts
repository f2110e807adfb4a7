import type { ServiceCategory } from '@pet-clinic/contracts/clinics';
import { epochMs } from '@pet-clinic/contracts/india-time';
import type { Reminder, ReminderType } from '@pet-clinic/contracts/reminders';
import type { Visit } from '@pet-clinic/contracts/visits';

import { requireVisit } from '../booking';
import { addReminder } from './add-reminder';
import { finishReminder } from './finish-reminder';
import { presentReminder, shownReminders } from './read-reminders';
import type { StoredReminder } from './tables';
import { eraseReminder, updateReminder } from './write-reminder';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

export const TYPE_OF_CATEGORY: Record<ServiceCategory, ReminderType> = {
  consultation: 'checkup',
  vaccination: 'vaccination',
  grooming: 'grooming',
  surgery: 'custom',
  diagnostics: 'custom',
};

const reminderOf = (unit: UnitOfWork, visit: Visit): Promise<StoredReminder | undefined> =>
  shownReminders(unit).where('visitId', '=', visit.id).executeTakeFirst();

/** A visit has one reminder, so asking again answers the same one. */
export async function remindOfVisit(unit: UnitOfWork, userId: string, visitId: string): Promise<Reminder> {
  const visit = await requireVisit(unit, userId, visitId);
  if (visit.status !== 'confirmed' || epochMs(visit.start) <= epochMs(unit.now)) {
    throw new Refusal(
      422,
      'wrong_status',
      'Only a confirmed visit that has not started can have a reminder.',
    );
  }
  const existing = await reminderOf(unit, visit);
  if (existing) return presentReminder(existing);
  return addReminder(unit, userId, visit.petId, {
    type: TYPE_OF_CATEGORY[visit.category],
    title: visit.serviceName,
    dueAt: visit.start,
    visitId,
  });
}

export async function followVisit(unit: UnitOfWork, visit: Visit): Promise<void> {
  const reminder = await reminderOf(unit, visit);
  if (!reminder) return;
  if (visit.status === 'confirmed') await updateReminder(unit, reminder, { dueAt: visit.start });
  else if (visit.status === 'completed') await finishReminder(unit, reminder);
  else await eraseReminder(unit, reminder);
}

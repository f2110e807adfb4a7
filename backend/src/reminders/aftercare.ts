import { indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';
import { morningOf } from '@pet-clinic/contracts/reminders';
import type { Visit } from '@pet-clinic/contracts/visits';

import { openRemindersOf } from './read-reminders';
import { TYPE_OF_CATEGORY } from './visit-reminder';
import { insertReminder, updateReminder } from './write-reminder';
import type { UnitOfWork } from '../common/unit-of-work';

const AFTERCARE = [
  { type: 'checkup', title: 'Yearly check-up', afterDays: 365 },
  { type: 'grooming', title: 'Next grooming', afterDays: 30 },
] as const;

/** Counts from the day of the visit, however late the clinic reports it as completed. */
export async function planAftercare(unit: UnitOfWork, visit: Visit): Promise<void> {
  const { userId, petId } = visit;
  const open = await openRemindersOf(unit, petId).where('isAftercare', '=', true).execute();
  for (const { type, title, afterDays } of AFTERCARE) {
    const dueAt = morningOf(shiftDate(indiaDate(visit.start), afterDays));
    const current = open.find((reminder) => reminder.type === type);
    if (!current) await insertReminder(unit, { userId, petId, type, title, dueAt, isAftercare: true });
    else if (TYPE_OF_CATEGORY[visit.category] === type && !current.edited && dueAt > current.dueAt)
      await updateReminder(unit, current, { dueAt });
  }
}

import { requireReminder } from './read-reminders';
import { eraseReminder, updateReminder } from './write-reminder';
import type { UnitOfWork } from '../common/unit-of-work';

export async function deleteReminder(unit: UnitOfWork, userId: string, id: string): Promise<void> {
  const reminder = await requireReminder(unit, userId, id);
  // A record's reminder is only hidden, or the next change to any record would create it again.
  if (reminder.recordId) await updateReminder(unit, reminder, { deletedAt: unit.now });
  else await eraseReminder(unit, reminder);
}

import { DAY_MS, epochMs, indiaDate } from '@pet-clinic/contracts/india-time';

import { openRemindersOf } from './read-reminders';
import type { StoredReminder } from './tables';
import { eraseReminder, insertReminder, requireRoomForReminder, updateReminder } from './write-reminder';
import type { UnitOfWork } from '../common/unit-of-work';

/** Keeps the rhythm, and skips the turns that fell on or before today. */
function nextTurn(dueAt: string, repeatDays: number, now: Date): Date {
  const daysLate = Math.max(0, epochMs(indiaDate(now)) - epochMs(indiaDate(dueAt))) / DAY_MS;
  return new Date(epochMs(dueAt) + (Math.floor(daysLate / repeatDays) + 1) * repeatDays * DAY_MS);
}

export async function finishReminder(unit: UnitOfWork, reminder: StoredReminder): Promise<StoredReminder> {
  if (reminder.doneAt) return reminder;
  const { userId, petId, type, title, dueAt, repeatDays, nextId } = reminder;
  if (!repeatDays || nextId) return updateReminder(unit, reminder, { doneAt: unit.now });

  const series = { userId, petId, type, title, repeatDays };
  const next = await insertReminder(unit, { ...series, dueAt: nextTurn(dueAt, repeatDays, unit.now) });
  return updateReminder(unit, reminder, { doneAt: unit.now, nextId: next.id });
}

/** Takes back the next one too, unless the owner has edited, finished or deleted it. */
export async function reopenReminder(unit: UnitOfWork, reminder: StoredReminder): Promise<StoredReminder> {
  if (!reminder.doneAt) return reminder;
  const open = await openRemindersOf(unit, reminder.petId).execute();
  const untouchedNext = open.find(({ id, edited }) => id === reminder.nextId && !edited);
  if (untouchedNext) await eraseReminder(unit, untouchedNext);
  else await requireRoomForReminder(unit, reminder.petId);

  const isSucceeded = open.some(({ isAftercare, type }) => isAftercare && type === reminder.type);
  return updateReminder(unit, reminder, {
    doneAt: null,
    nextId: untouchedNext ? null : reminder.nextId,
    isAftercare: reminder.isAftercare && !isSucceeded,
  });
}

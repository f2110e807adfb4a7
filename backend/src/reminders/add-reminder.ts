import type { NewReminder, Reminder } from '@pet-clinic/contracts/reminders';

import { requirePet } from '../pets';
import { finishReminder } from './finish-reminder';
import { presentReminder } from './read-reminders';
import { insertReminder, requireRoomForReminder } from './write-reminder';
import type { UnitOfWork } from '../common/unit-of-work';

export async function addReminder(
  unit: UnitOfWork,
  userId: string,
  petId: string,
  { done, ...details }: NewReminder & { visitId?: string },
): Promise<Reminder> {
  await requirePet(unit, userId, petId);
  await requireRoomForReminder(unit, petId);
  const reminder = await insertReminder(unit, { ...details, userId, petId });
  return presentReminder(done ? await finishReminder(unit, reminder) : reminder);
}

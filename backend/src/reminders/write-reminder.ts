import { MAX_OPEN_REMINDERS } from '@pet-clinic/contracts/reminders';
import type { Insertable, Updateable } from 'kysely';

import { openRemindersOf } from './read-reminders';
import type { StoredReminder } from './tables';
import type { Tables } from '../common/database/tables';
import { newId } from '../common/ids';
import { limitReached } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

export function insertReminder(
  { db }: UnitOfWork,
  values: Omit<Insertable<Tables['reminders']>, 'id'>,
): Promise<StoredReminder> {
  return db
    .insertInto('reminders')
    .values({ ...values, id: newId() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateReminder(
  { db }: UnitOfWork,
  { id }: StoredReminder,
  change: Updateable<Tables['reminders']>,
): Promise<StoredReminder> {
  return db
    .updateTable('reminders')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function eraseReminder({ db }: UnitOfWork, { id }: StoredReminder): Promise<void> {
  await db.deleteFrom('reminders').where('id', '=', id).execute();
}

/** Binds the owner alone: a clinic's record or completed visit is never refused for its reminder. */
export async function requireRoomForReminder(unit: UnitOfWork, petId: string): Promise<void> {
  const open = await openRemindersOf(unit, petId).limit(MAX_OPEN_REMINDERS).execute();
  if (open.length < MAX_OPEN_REMINDERS) return;
  throw limitReached(
    `A pet can have at most ${MAX_OPEN_REMINDERS} open reminders. Finish or delete one first.`,
  );
}

import { idSchema, type Paged, type PageQuery } from '@pet-clinic/contracts/common';
import { RECENTLY_DONE_PER_PET, type Reminder } from '@pet-clinic/contracts/reminders';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import { requirePet } from '../pets';
import type { StoredReminder } from './tables';
import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { readCursor, toPage } from '../common/paging';
import { notFound } from '../common/refusal';

type Rows = SelectQueryBuilder<Tables, 'reminders', StoredReminder>;

// A repeat can fall after the last year that a caller may name. PostgreSQL has no year 0.
const positionSchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), idSchema]);

export const shownReminders = ({ db }: Snapshot): Rows =>
  db.selectFrom('reminders').selectAll().where('deletedAt', 'is', null);

export const openRemindersOf = (snapshot: Snapshot, petId: string): Rows =>
  shownReminders(snapshot).where('petId', '=', petId).where('doneAt', 'is', null);

export function presentReminder(stored: StoredReminder): Reminder {
  const { id, petId, type, title, dueAt, repeatDays, doneAt, visitId, recordId } = stored;
  return { id, petId, type, title, dueAt, repeatDays, done: doneAt !== null, visitId, recordId };
}

export function requireReminder(snapshot: Snapshot, userId: string, id: string): Promise<StoredReminder> {
  return shownReminders(snapshot)
    .where((reminder) => reminder.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('reminder'));
}

async function soonestFirst(rows: Rows, { cursor, limit }: PageQuery): Promise<Paged<Reminder>> {
  const last = readCursor(cursor, positionSchema);
  const unseen = last ? rows.where(sql<boolean>`(due_at, id) > (${last[0]}, ${last[1]})`) : rows;
  const found = await unseen
    .orderBy('dueAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(found.map(presentReminder), limit, ({ dueAt, id }) => [dueAt, id]);
}

export async function listPetReminders(
  snapshot: Snapshot,
  userId: string,
  petId: string,
  page: PageQuery,
): Promise<Paged<Reminder>> {
  await requirePet(snapshot, userId, petId);
  return soonestFirst(shownReminders(snapshot).where('petId', '=', petId), page);
}

/** Leaves out all but the latest finished ones, so that years of a daily reminder cost nothing. */
export function listCurrentReminders(
  snapshot: Snapshot,
  userId: string,
  page: PageQuery,
): Promise<Paged<Reminder>> {
  const isCurrent = sql<boolean>`id = any (array(
    select id from reminders where user_id = ${userId} and done_at is null
    union all
    select recent.id from pets, lateral (
      select id from reminders where pet_id = pets.id and done_at is not null and deleted_at is null
      order by done_at desc, id desc limit ${sql.lit(RECENTLY_DONE_PER_PET)}
    ) recent where pets.owner_id = ${userId}
  ))`;
  return soonestFirst(shownReminders(snapshot).where(isCurrent), page);
}

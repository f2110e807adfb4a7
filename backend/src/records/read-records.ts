import { idSchema, type Paged, plainDateSchema } from '@pet-clinic/contracts/common';
import type { HealthRecord, RecordsQuery } from '@pet-clinic/contracts/records';
import { type Selectable, sql, type SqlBool } from 'kysely';
import * as z from 'zod';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { readCursor, toPage } from '../common/paging';
import { notFound } from '../common/refusal';
import { requirePet } from '../pets';

const positionSchema = z.tuple([plainDateSchema, idSchema]);

export function presentRecord(row: Selectable<Tables['records']>): HealthRecord {
  return { ...row, source: row.clinicId ? 'clinic' : 'user', fileKeys: row.files.map((file) => file.key) };
}

/** Newest first; of one day's records, the last added comes first. */
export async function listRecords(
  snapshot: Snapshot,
  ownerId: string,
  petId: string,
  { type, cursor, limit }: RecordsQuery,
): Promise<Paged<HealthRecord>> {
  await requirePet(snapshot, ownerId, petId);
  const position = readCursor(cursor, positionSchema);
  let timeline = snapshot.db.selectFrom('records').selectAll().where('petId', '=', petId);
  if (type) timeline = timeline.where('type', '=', type);
  if (position) timeline = timeline.where(sql<SqlBool>`(date, id) < (${position[0]}, ${position[1]})`);
  const rows = await timeline
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(presentRecord), limit, (record) => [record.date, record.id]);
}

/** A record of a deleted pet, or of another owner's, is not found. */
export async function requireRecord({ db }: Snapshot, ownerId: string, id: string): Promise<HealthRecord> {
  const row = await db
    .selectFrom('records')
    .innerJoin('pets', 'pets.id', 'records.petId')
    .selectAll('records')
    .where('records.id', '=', id)
    .where('pets.ownerId', '=', ownerId)
    .where('pets.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('record'));
  return presentRecord(row);
}

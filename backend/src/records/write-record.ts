import { indiaDate } from '@pet-clinic/contracts/india-time';
import { type HealthRecord, type NewRecord, recordDateProblems } from '@pet-clinic/contracts/records';
import { sql } from 'kysely';

import { presentRecord } from './read-records';
import { invalid } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';
import { describeFiles, holdFiles, releaseFiles, type Uploader } from '../media';

export type Filed = Pick<HealthRecord, 'id' | 'petId' | 'type'>;

interface Placement {
  id: string;
  petId: string;
  clinicId?: string;
  clinicName?: string;
  externalId?: string;
  visitId?: string | null;
}

/** Takes a record as it was and as it is now. A deleted pet has no reminders to keep in step. */
async function announceDoses(unit: UnitOfWork, versions: (Filed | undefined)[]): Promise<void> {
  const petIds = versions.flatMap((record) => (record?.type === 'vaccination' ? [record.petId] : []));
  if (petIds.length === 0) return;
  const pets = await unit.db
    .selectFrom('pets')
    .select(['id', 'ownerId'])
    .where('id', 'in', petIds)
    .where('deletedAt', 'is', null)
    .execute();
  for (const pet of pets) {
    const doses = await unit.db
      .selectFrom('records')
      .select(['id as recordId', sql<string>`coalesce(vaccine_name, title)`.as('vaccineName')])
      .select(['date', 'nextDueDate'])
      .where('petId', '=', pet.id)
      .where('type', '=', 'vaccination')
      .orderBy('date')
      .orderBy('id')
      .execute();
    await unit.announce('dosesChanged', { userId: pet.ownerId, petId: pet.id, doses });
  }
}

/** Adds a record, or replaces `earlier`. The caller holds the lock of each owner concerned. */
export async function writeRecord(
  unit: UnitOfWork,
  by: Uploader,
  placement: Placement,
  { type, title, date, vaccineName = null, nextDueDate = null, fileKeys = [] }: NewRecord,
  earlier?: Filed,
): Promise<HealthRecord> {
  const problems = recordDateProblems({ date, nextDueDate }, indiaDate(unit.now));
  if (problems.length > 0) throw invalid(problems);

  await holdFiles(unit, { type: 'record', id: placement.id, petId: placement.petId }, fileKeys, by);
  const described = await describeFiles(unit, fileKeys);
  const files = JSON.stringify(fileKeys.map((key) => described.get(key)));
  const values = { ...placement, type, title, date, vaccineName, nextDueDate, files };
  const row = await unit.db
    .insertInto('records')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceDoses(unit, [earlier, row]);
  return presentRecord(row);
}

export async function eraseRecord(unit: UnitOfWork, record: Filed): Promise<void> {
  await unit.db.deleteFrom('records').where('id', '=', record.id).execute();
  await releaseFiles(unit, { type: 'record', id: record.id });
  await announceDoses(unit, [record]);
}

import type { HealthRecord, NewRecord, RecordPatch } from '@pet-clinic/contracts/records';

import { requireRecord } from './read-records';
import { eraseRecord, writeRecord } from './write-record';
import type { Events } from '../common/events';
import { newId } from '../common/ids';
import { forbidden } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';
import { requirePet } from '../pets';

async function requireChangeable(unit: UnitOfWork, userId: string, id: string): Promise<HealthRecord> {
  const record = await requireRecord(unit, userId, id);
  if (record.source === 'clinic') throw forbidden('Only the clinic can change a record that it issued.');
  return record;
}

export async function addRecord(
  unit: UnitOfWork,
  userId: string,
  petId: string,
  record: NewRecord,
): Promise<HealthRecord> {
  await requirePet(unit, userId, petId);
  return writeRecord(unit, { userId }, { id: newId(), petId }, record);
}

export async function changeRecord(
  unit: UnitOfWork,
  userId: string,
  id: string,
  patch: RecordPatch,
): Promise<HealthRecord> {
  const earlier = await requireChangeable(unit, userId, id);
  return writeRecord(unit, { userId }, { id, petId: earlier.petId }, { ...earlier, ...patch }, earlier);
}

export async function deleteRecord(unit: UnitOfWork, userId: string, id: string): Promise<void> {
  await eraseRecord(unit, await requireChangeable(unit, userId, id));
}

/** Their files are released by the same event. */
export async function deleteRecordsOfAccount(
  { db }: UnitOfWork,
  { userId }: Events['accountDeleted'],
): Promise<void> {
  await db
    .deleteFrom('records')
    .where('petId', 'in', db.selectFrom('pets').select('id').where('ownerId', '=', userId))
    .execute();
}

import type { ExternalIdParams } from '@pet-clinic/contracts/clinic-system';
import type { HealthRecord, RecordPush } from '@pet-clinic/contracts/records';

import { eraseRecord, type Filed, writeRecord } from './write-record';
import { type Reach, requireClinic, requirePetInReach } from '../clinic-system';
import { newId } from '../common/ids';
import { invalid } from '../common/refusal';
import { lockName, lockOwner, type UnitOfWork } from '../common/unit-of-work';
import { requirePet } from '../pets';

/** Pushes under one external id take turns, so the record stays with the owner that this answers. */
async function lockPushed(
  unit: UnitOfWork,
  reach: Reach,
  { id: clinicId, externalId }: ExternalIdParams,
): Promise<(Filed & { ownerId: string }) | undefined> {
  await requireClinic(unit, reach, clinicId);
  await lockName(unit, `record ${clinicId} ${externalId}`);
  return unit.db
    .selectFrom('records')
    .innerJoin('pets', 'pets.id', 'records.petId')
    .select(['records.id', 'petId', 'type', 'ownerId'])
    .where('clinicId', '=', clinicId)
    .where('externalId', '=', externalId)
    .executeTakeFirst();
}

async function requireVisitOfPet(
  { db }: UnitOfWork,
  clinicId: string,
  { petId, visitId }: RecordPush,
): Promise<void> {
  if (!visitId) return;
  await db
    .selectFrom('appointments')
    .select('id')
    .where((where) => where.and({ id: visitId, petId, clinicId }))
    .executeTakeFirstOrThrow(() => invalid({ visitId: 'That is not a visit of this pet at this clinic.' }));
}

/** A correction may name another pet, even another owner's. */
export async function putClinicRecord(
  unit: UnitOfWork,
  reach: Reach,
  path: ExternalIdParams,
  push: RecordPush,
): Promise<HealthRecord> {
  const { id: clinicId, externalId } = path;
  const { petId, visitId = null } = push;
  const earlier = await lockPushed(unit, reach, path);
  const ownerId = await requirePetInReach(unit, reach, petId);
  for (const userId of new Set([ownerId, earlier?.ownerId ?? ownerId].sort())) await lockOwner(unit, userId);
  // The pet may have been deleted while this waited for its owner.
  await requirePet(unit, ownerId, petId);
  await requireVisitOfPet(unit, clinicId, push);

  const { clinicName } = await unit.db
    .selectFrom('clinics')
    .select('name as clinicName')
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  const placement = { id: earlier?.id ?? newId(), petId, clinicId, clinicName, externalId, visitId };
  return writeRecord(unit, reach, placement, push, earlier);
}

export async function retractClinicRecord(
  unit: UnitOfWork,
  reach: Reach,
  path: ExternalIdParams,
): Promise<void> {
  const record = await lockPushed(unit, reach, path);
  if (!record) return;
  await lockOwner(unit, record.ownerId);
  await eraseRecord(unit, record);
}

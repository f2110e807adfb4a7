import type { CheckIn } from '@pet-clinic/contracts/clinic-system';
import { epochMs, HOUR_MS } from '@pet-clinic/contracts/india-time';

import { type Reach, requireClinic } from './reach';
import type { Backend } from '../common/backend';
import { newId } from '../common/ids';
import { notFound, tooMany } from '../common/refusal';
import { lockName, transact, type UnitOfWork } from '../common/unit-of-work';

const MAX_CHECK_INS_PER_HOUR = 60;

async function requireRoomForCheckIn(unit: UnitOfWork, clinicId: string): Promise<void> {
  await lockName(unit, `check-ins ${clinicId}`);
  const oldestThatCounts = await unit.db
    .selectFrom('checkIns')
    .select('createdAt')
    .where('clinicId', '=', clinicId)
    .orderBy('createdAt', 'desc')
    .offset(MAX_CHECK_INS_PER_HOUR - 1)
    .limit(1)
    .executeTakeFirst();
  const waitMs = epochMs(oldestThatCounts?.createdAt ?? 0) + HOUR_MS - unit.now.getTime();
  if (waitMs > 0) {
    throw tooMany(
      'rate_limited',
      `A clinic can make at most ${MAX_CHECK_INS_PER_HOUR} check-ins an hour.`,
      waitMs,
    );
  }
}

/** A look-up that finds nobody is logged and counted too, so that a key cannot sift through numbers. */
export async function checkIn(
  backend: Backend,
  reach: Reach,
  clinicId: string,
  phone: string,
): Promise<CheckIn> {
  const { userId, pets } = await transact(backend, async (unit) => {
    await requireClinic(unit, reach, clinicId);
    await requireRoomForCheckIn(unit, clinicId);
    const owner = await unit.db
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .executeTakeFirst();
    const found = await unit.db
      .selectFrom('pets')
      .select(['id', 'name'])
      .where('ownerId', '=', owner?.id ?? '')
      .where('deletedAt', 'is', null)
      .orderBy('id')
      .execute();
    const petIds = found.map((pet) => pet.id);
    await unit.db
      .insertInto('checkIns')
      .values({ id: newId(), clinicId, keyId: reach.keyId, userId: owner?.id, petIds, createdAt: unit.now })
      .execute();
    return { userId: owner?.id, pets: found };
  });
  backend.log.info({ clinicId, keyId: reach.keyId, userId }, 'Check-in');
  if (!userId) throw notFound('owner');
  return { userId, pets };
}

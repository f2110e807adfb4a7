import type { Owner, OwnerPatch } from '@pet-clinic/contracts/identity';
import { matchCity } from '@pet-clinic/contracts/places';
import { type NotNull, sql } from 'kysely';

import { listCities } from '../clinics';
import type { Snapshot } from '../common/backend';
import { newId } from '../common/ids';
import { invalid } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

const OWNER_COLUMNS = ['id', 'phone', 'name', 'city', 'pushToken', 'notifications', 'createdAt'] as const;

export function readOwner({ db }: Snapshot, userId: string): Promise<Owner> {
  return db
    .selectFrom('users')
    .select(OWNER_COLUMNS)
    .where('id', '=', userId)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow();
}

export function findOrCreateOwner({ db, now }: UnitOfWork, phone: string): Promise<Owner> {
  return db
    .insertInto('users')
    .values({ id: newId(), phone, createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning(OWNER_COLUMNS)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow();
}

async function servedCity(unit: UnitOfWork, userId: string, typed: string): Promise<string> {
  const cities = await listCities(unit);
  // An owner keeps their own city after its last clinic has closed.
  const { city: current } = await readOwner(unit, userId);
  const city = matchCity(typed, current ? [...cities, current] : cities);
  if (!city) throw invalid({ city: `Choose one of our cities: ${cities.join(', ')}.` });
  return city;
}

export async function updateOwner(unit: UnitOfWork, userId: string, patch: OwnerPatch): Promise<Owner> {
  await unit.db
    .updateTable('users')
    .set({
      name: patch.name,
      city: patch.city && (await servedCity(unit, userId, patch.city)),
      pushToken: patch.pushToken,
      notifications: sql`notifications || ${JSON.stringify(patch.notifications ?? {})}`,
    })
    .where('id', '=', userId)
    .execute();
  return readOwner(unit, userId);
}

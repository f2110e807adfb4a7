import { type ExpressionBuilder, type Expression, type SqlBool, sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { forbidden, notFound } from '../common/refusal';

/** What a key may touch: one clinic, or the whole network when `clinicId` is null. */
export interface Reach {
  keyId: string;
  clinicId: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    reach: Reach;
  }
}

/** An `onRequest` hook, so that the refusal comes before the body is read. */
export async function networkKeyOnly({ reach }: { reach: Reach }): Promise<void> {
  if (reach.clinicId !== null) throw forbidden('This call needs a network key.');
}

export function requireReachOver(reach: Reach, clinicId: string): void {
  if (reach.clinicId !== null && reach.clinicId !== clinicId)
    throw forbidden('This key is for another clinic.');
}

export async function requireKnownClinic({ db }: Snapshot, clinicId: string): Promise<void> {
  await sql`select require_clinic(${clinicId})`.execute(db);
}

/** The clinic exists, and the key may act for it. */
export function requireClinic(snapshot: Snapshot, reach: Reach, clinicId: string): Promise<void> {
  requireReachOver(reach, clinicId);
  return requireKnownClinic(snapshot, clinicId);
}

/** A hold that was never paid for does not count: the clinic has not heard of it. */
function hasBeenTo(where: ExpressionBuilder<Tables, 'pets'>, clinicId: string): Expression<SqlBool> {
  return where.or([
    sql<SqlBool>`exists (
      select from appointments where user_id = pets.owner_id and pet_id = pets.id and clinic_id = ${clinicId}
        and history @> '[{"event": "confirmed"}]')`,
    sql<SqlBool>`exists (
      select from check_ins where user_id = pets.owner_id and clinic_id = ${clinicId} and pets.id = any (pet_ids))`,
  ]);
}

/** Answers the id of the pet's owner. */
export async function requirePetInReach(
  { db }: Snapshot,
  { clinicId }: Reach,
  petId: string,
): Promise<string> {
  const pet = await db
    .selectFrom('pets')
    .select(['ownerId', 'deletedAt'])
    .where('id', '=', petId)
    .where((where) => (clinicId === null ? where.lit(true) : hasBeenTo(where, clinicId)))
    .executeTakeFirst();
  if (!pet && clinicId !== null) throw forbidden('That pet has had no visit or check-in at this clinic.');
  if (!pet || pet.deletedAt) throw notFound('pet');
  return pet.ownerId;
}

export async function requireOwnerInReach(
  { db }: Snapshot,
  { clinicId }: Reach,
  userId: string,
): Promise<void> {
  const owner = await db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .where((where) => {
      if (clinicId === null) return where.lit(true);
      const ownPets = db.selectFrom('pets').select('id').where('ownerId', '=', userId);
      const checkIns = db.selectFrom('checkIns').select('id').where('userId', '=', userId);
      return where.or([
        where.exists(ownPets.where((pet) => hasBeenTo(pet, clinicId))),
        where.exists(checkIns.where('clinicId', '=', clinicId)),
      ]);
    })
    .executeTakeFirst();
  if (!owner && clinicId !== null) throw forbidden('That owner has had no visit or check-in at this clinic.');
  if (!owner || owner.deletedAt) throw notFound('owner');
}

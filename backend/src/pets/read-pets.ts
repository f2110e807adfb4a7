import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Pet } from '@pet-clinic/contracts/pets';
import type { SelectQueryBuilder } from 'kysely';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { idPositionSchema, readCursor, toPage } from '../common/paging';
import { notFound } from '../common/refusal';

function petsOf({ db }: Snapshot, ownerId: string): SelectQueryBuilder<Tables, 'pets', Pet> {
  return db
    .selectFrom('pets')
    .select(['id', 'ownerId', 'name', 'species', 'breed', 'sex', 'dob', 'weightKg', 'neutered', 'photoKey'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null);
}

/** A deleted pet, or another owner's, is not found. */
export function requirePet(snapshot: Snapshot, ownerId: string, petId: string): Promise<Pet> {
  return petsOf(snapshot, ownerId)
    .where('id', '=', petId)
    .executeTakeFirstOrThrow(() => notFound('pet'));
}

export async function listPets(
  snapshot: Snapshot,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Paged<Pet>> {
  const [afterId] = readCursor(cursor, idPositionSchema) ?? [''];
  const pets = await petsOf(snapshot, ownerId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(pets, limit, (pet) => [pet.id]);
}

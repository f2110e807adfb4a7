import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Pet } from '@pet-clinic/contracts/pets';
import type { SelectQueryBuilder } from 'kysely';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { pageById } from '../common/paging';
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

export function listPets(snapshot: Snapshot, ownerId: string, page: PageQuery): Promise<Paged<Pet>> {
  return pageById(petsOf(snapshot, ownerId), page, 'oldest first');
}

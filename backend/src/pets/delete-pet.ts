import { requirePet } from './read-pets';
import type { Events } from '../common/events';
import type { UnitOfWork } from '../common/unit-of-work';

export async function deletePet(unit: UnitOfWork, ownerId: string, petId: string): Promise<void> {
  await unit.announce('petDeleted', await requirePet(unit, ownerId, petId));
  await unit.db.updateTable('pets').set({ deletedAt: unit.now }).where('id', '=', petId).execute();
}

export async function deletePetsOfAccount(
  { db, now }: UnitOfWork,
  { userId }: Events['accountDeleted'],
): Promise<void> {
  await db
    .updateTable('pets')
    .set({ deletedAt: now })
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
}

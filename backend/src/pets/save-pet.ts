import { indiaDate } from '@pet-clinic/contracts/india-time';
import { MAX_PETS, type NewPet, type Pet, type PetPatch } from '@pet-clinic/contracts/pets';

import { listPets, requirePet } from './read-pets';
import { newId } from '../common/ids';
import { invalid, limitReached } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';
import { holdFiles } from '../media';

async function checkSaved(unit: UnitOfWork, ownerId: string, petId: string): Promise<Pet> {
  const pet = await requirePet(unit, ownerId, petId);
  if (pet.dob && pet.dob > indiaDate(unit.now))
    throw invalid({ dob: 'The date of birth cannot be in the future.' });
  await holdFiles(unit, { type: 'pet', id: petId }, pet.photoKey ? [pet.photoKey] : [], { userId: ownerId });
  await unit.announce('petSaved', pet);
  return pet;
}

export async function addPet(unit: UnitOfWork, ownerId: string, details: NewPet): Promise<Pet> {
  const { items } = await listPets(unit, ownerId, { limit: MAX_PETS });
  if (items.length >= MAX_PETS) throw limitReached(`An account can have at most ${MAX_PETS} pets.`);

  const id = newId();
  await unit.db
    .insertInto('pets')
    .values({ ...details, id, ownerId })
    .execute();
  return checkSaved(unit, ownerId, id);
}

export async function changePet(
  unit: UnitOfWork,
  ownerId: string,
  petId: string,
  patch: PetPatch,
): Promise<Pet> {
  const pet = await requirePet(unit, ownerId, petId);
  await unit.db
    .updateTable('pets')
    .set({ ...pet, ...patch })
    .where('id', '=', petId)
    .execute();
  return checkSaved(unit, ownerId, petId);
}

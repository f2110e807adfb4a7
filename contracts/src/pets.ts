import * as z from 'zod';

import { dateSchema, idSchema, plainDateSchema } from './common';
import { asciiDigits, choice, clearable, distinctList, requiredLine } from './typed-input';

export const SPECIES = ['dog', 'cat'] as const;
export type Species = (typeof SPECIES)[number];

export const speciesListSchema = distinctList(choice('Species', SPECIES), 10, 'Name at most 10 species.').min(
  1,
  'Name at least one species.',
);

export const SEXES = ['m', 'f', 'unknown'] as const;
export const MAX_PETS = 30;

const WEIGHT_MESSAGE = 'Enter a weight in kg from 0.05 to 150, such as 12.5.';

// Takes "12.5", "12,5" and "१२.५ kg". "1,250" could be a decimal or grams, so it is refused.
function readKilograms(typed: number | string): unknown {
  if (typeof typed !== 'string') return typed;
  const digits = /^(\d*\.\d+|\d+\.?|\d+,\d{1,2})\s*(kgs?)?$/i.exec(asciiDigits(typed).trim())?.[1];
  return digits === undefined ? typed : Number(digits.replace(',', '.'));
}

const weightSchema = z.preprocess(
  readKilograms,
  z.number({ error: WEIGHT_MESSAGE }).min(0.05, WEIGHT_MESSAGE).max(150, WEIGHT_MESSAGE),
);

export const petPatchSchema = z
  .object({
    name: requiredLine('Name', 30),
    species: choice('Species', SPECIES),
    breed: clearable(requiredLine('Breed', 60)),
    sex: choice('Sex', SEXES),
    dob: clearable(plainDateSchema),
    weightKg: clearable(weightSchema),
    neutered: z.boolean({ error: 'Neutered must be true or false.' }),
    photoKey: clearable(idSchema),
  })
  .partial();
export type PetPatch = z.output<typeof petPatchSchema>;

export const newPetSchema = petPatchSchema.extend({
  name: petPatchSchema.shape.name.unwrap(),
  species: petPatchSchema.shape.species.unwrap(),
});
export type NewPet = z.output<typeof newPetSchema>;

export const petSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  species: z.enum(SPECIES),
  breed: z.string().nullable(),
  sex: z.enum(SEXES),
  dob: dateSchema.nullable(),
  weightKg: z.number().nullable(),
  neutered: z.boolean(),
  photoKey: z.string().nullable(),
});
export type Pet = z.output<typeof petSchema>;

import {
  type Clinic,
  SERVICE_CATEGORIES,
  type ServiceCategory,
  type ServiceItem,
} from '@pet-clinic/contracts/clinics';
import { instantInputSchema } from '@pet-clinic/contracts/common';
import type { Pet } from '@pet-clinic/contracts/pets';
import { router } from 'expo-router';

/** The choices made so far, as they stand in the address of `/book`. */
export type BookingChoices = Partial<
  Record<'category' | 'serviceItemId' | 'petId' | 'clinicId' | 'start', string>
>;

/** Those of the choices that exist and fit together. The first one missing decides the step. */
export interface BookingPlan {
  category?: ServiceCategory;
  service?: ServiceItem;
  /** The owner's pets that the service suits; all of them until one is chosen. */
  suitablePets: Pet[];
  pet?: Pet;
  clinic?: Clinic;
  start?: string;
}

interface Catalogue {
  services: ServiceItem[];
  clinics: Clinic[];
  pets: Pet[];
}

export const suits = (service: ServiceItem, pet: Pet): boolean => service.species.includes(pet.species);

export function planFrom(choices: BookingChoices, { services, clinics, pets }: Catalogue): BookingPlan {
  const service = services.find(({ id }) => id === choices.serviceItemId);
  const category = service?.category ?? SERVICE_CATEGORIES.find((name) => name === choices.category);
  const suitablePets = pets.filter((pet) => !service || suits(service, pet));
  const pet =
    suitablePets.length === 1 ? suitablePets[0] : suitablePets.find(({ id }) => id === choices.petId);
  const clinic = clinics.find(
    ({ id, services: offered }) => id === choices.clinicId && (!category || offered.includes(category)),
  );
  const start = clinic && service ? instantInputSchema.safeParse(choices.start).data : undefined;
  return { category, service, suitablePets, pet, clinic, start };
}

/** Each step is a screen of its own on the stack, so every kind of Back returns to it as it was left. */
export function openBookingStep(choices: BookingChoices): void {
  const params = Object.fromEntries(Object.entries(choices).filter(([, value]) => value !== undefined));
  router.push({ pathname: '/book', params });
}

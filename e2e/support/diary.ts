import type { DayRoom, Slot } from '@pet-clinic/contracts/availability';
import type { Clinic, ServiceCategory, ServiceItem } from '@pet-clinic/contracts/clinics';
import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { NewVisit, Visit } from '@pet-clinic/contracts/visits';

import type { ApiCaller } from './api-client';
import { signUpOwner, type TestOwner } from './owners';

export interface Opening {
  clinic: Clinic;
  service: ServiceItem;
  slot: Slot;
  /** The other free slots of that day. */
  others: Slot[];
}

let openingsTaken = 0;

/** A free slot for a dog in Bengaluru, at least three days off, on a day that earlier tests left alone. */
export async function findOpening(api: ApiCaller, category: ServiceCategory = 'grooming'): Promise<Opening> {
  const clinics: Clinic[] = (await api.get('/clinics')).items;
  const services: ServiceItem[] = (await api.get('/services')).items;
  const clinic = clinics.find((each) => each.city === 'Bengaluru' && each.services.includes(category))!;
  const service = services.find(
    (each) => each.category === category && each.species.includes('dog') && each.pricePaise > 0,
  )!;
  const diary = `clinicId=${clinic.id}&serviceItemId=${service.id}`;
  const days = ((await api.get(`/availability/days?${diary}`)).items as DayRoom[])
    .slice(3)
    .filter((day) => day.free > 3);
  const { date } = days[openingsTaken++ % days.length]!;
  const slots: Slot[] = (await api.get(`/slots?${diary}&category=${category}&date=${date}`)).items;
  const [slot, ...others] = slots.filter((each) => each.available);
  return { clinic, service, slot: slot!, others };
}

const choicesOf = ({ clinic, service, slot }: Opening) => ({
  clinicId: clinic.id,
  serviceItemId: service.id,
  start: slot.start,
});

/** Books the opening through the API, for a new pet unless one is named. */
export async function bookOpening(
  owner: TestOwner,
  opening: Opening,
  visit: Partial<NewVisit> = {},
): Promise<Visit> {
  const petId = visit.petId ?? (await owner.addPet()).id;
  return owner.api.post('/appointments', { ...choicesOf(opening), payMode: 'clinic', ...visit, petId });
}

/** Has other owners book the opening until only `left` seats remain. */
export async function leaveSeats(api: ApiCaller, opening: Opening, left: number) {
  for (let seats = opening.slot.seatsLeft; seats > left; seats--)
    await bookOpening(await signUpOwner(api), opening);
}

/** The address of the booking's review step. */
export const reviewPath = (opening: Opening) => `/book?${new URLSearchParams(choicesOf(opening))}`;

export const upcomingVisits = async (owner: TestOwner): Promise<Visit[]> =>
  (await owner.api.get('/appointments?when=upcoming')).items;

const inIndia = (start: string, options: Intl.DateTimeFormatOptions) =>
  new Date(start).toLocaleString('en-US', { timeZone: 'Asia/Kolkata', ...options });

/** "10:30 am", worked out without the app's own formatters. */
export const timeOf = (start: string) =>
  inIndia(start, { timeStyle: 'short' }).replace(/\s/, ' ').toLowerCase();

/** "Thu 7 Jan" */
export const dayOf = (start: string) =>
  `${inIndia(start, { weekday: 'short' })} ${Number(indiaDate(start).slice(8))} ${inIndia(start, { month: 'short' })}`;

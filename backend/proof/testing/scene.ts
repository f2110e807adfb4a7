import { indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';

import type { Fleet } from './fleet';
import { at, ok, type Reply } from '../../testing/world';

export interface Owner {
  token: string;
  petId: string;
}

export const range = (length: number) => Array.from({ length }, (_, index) => index);

const daysAhead = (days: number) => shiftDate(indiaDate(Date.now()), days);

/** The time of day that lies some minutes after 10:00. */
export const clockAfter = (minutes: number) => new Date((600 + minutes) * 60_000).toISOString().slice(11, 16);

export const outcomeOf = ({ status, body }: Reply) => (status < 300 ? `${status}` : `${status} ${body.code}`);

export function tally(names: string[]) {
  const counts: Record<string, number> = {};
  for (const name of names) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

/** Signs owners in, each with one pet. */
export async function signUpOwners(fleet: Fleet, count: number) {
  const signUp = async (turn: number): Promise<Owner> => {
    const world = fleet.world(turn);
    const owner = await world.owner();
    return { token: owner.token, petId: (await world.pet(owner)).id };
  };
  const owners: Owner[] = [];
  while (owners.length < count) {
    owners.push(...(await Promise.all(range(Math.min(40, count - owners.length)).map(signUp))));
  }
  return owners;
}

/** A new clinic with a 30-minute service, and a run of equal slots from 10:00, three days from now. */
export async function openDiary(fleet: Fleet, slotCount: number, capacity: number) {
  const world = fleet.world();
  const [clinic, service] = await Promise.all([world.clinic(), world.service()]);
  const date = daysAhead(3);
  const clocks = range(slotCount).map((slot) => clockAfter(slot * 30));
  ok(
    await world.slots(
      clinic.id,
      date,
      clocks.map((clock) => [clock, capacity]),
    ),
  );
  const startOf = (slot: number) => at(date, clocks[slot]!);

  return {
    clinicId: clinic.id as string,
    startOf,
    book: (turn: number, { token, petId }: Owner, slot = 0, payMode = 'clinic') =>
      fleet
        .client(turn, token)
        .post(
          '/appointments',
          { petId, clinicId: clinic.id, serviceItemId: service.id, start: startOf(slot), payMode },
          { 'idempotency-key': `${clinic.id}-${slot}` },
        ),
    async seatsBooked(): Promise<number[]> {
      const day = await fleet.client(0).get(`/slots?clinicId=${clinic.id}&category=grooming&date=${date}`);
      return ok(day).items.map((slot: { booked: number }) => slot.booked);
    },
  };
}

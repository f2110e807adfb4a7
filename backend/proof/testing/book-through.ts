import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from 'vitest';

import type { Fleet } from './fleet';
import { openDiary, outcomeOf, type Owner, range, signUpOwners } from './scene';
import { ok } from '../../testing/world';

const OWNERS = 8;
const SLOTS = 12;
export const BOOKINGS = OWNERS * SLOTS;

/**
 * Owners fill a diary to its last seat, repeating each unanswered request with its key, while `fault`
 * strikes after some of the bookings. Checks that each is stored once, and answers the setbacks met.
 */
export async function bookThrough(fleet: Fleet, strikeAfter: number, fault: () => Promise<unknown>) {
  const diary = await openDiary(fleet, SLOTS, OWNERS);
  const owners = await signUpOwners(fleet, OWNERS);
  const setbacks = new Set<string>();
  let acknowledged = 0;
  let recovery: Promise<unknown> | undefined;
  let isOver = false;

  async function insist(firstTurn: number, owner: Owner, slot: number): Promise<string> {
    for (let turn = firstTurn; turn < firstTurn + 1500; turn += 1) {
      const reply = await diary.book(turn, owner, slot).catch(() => undefined);
      if (reply && reply.status !== 503) return ok(reply).id;
      setbacks.add(reply ? outcomeOf(reply) : 'no answer');
      await sleep(50);
    }
    throw new Error(`The API never recovered: ${[...setbacks]}`);
  }

  async function fillDay(owner: Owner, turn: number) {
    const ids: string[] = [];
    for (const slot of range(SLOTS)) {
      ids.push(await insist(turn + slot, owner, slot));
      if (++acknowledged === strikeAfter) recovery = fault().finally(() => (isOver = true));
    }
    // Repeats keep the load up for as long as the fault lasts, and must get the first answer.
    do {
      for (const slot of range(SLOTS)) expect(await insist(turn + slot + 1, owner, slot)).toBe(ids[slot]);
      await sleep(isOver ? 0 : 20);
    } while (!isOver);
    return ids;
  }

  const booked = await Promise.all(owners.map(fillDay)).finally(() => recovery);
  for (const [turn, { token }] of owners.entries()) {
    const { items } = ok(await fleet.client(turn, token).get('/appointments?when=upcoming'));
    expect(items).toMatchObject(booked[turn]!.map((id) => ({ id, status: 'confirmed' })));
  }
  expect(await diary.seatsBooked()).toEqual(range(SLOTS).map(() => OWNERS));
  return [...setbacks];
}

import { expect, test } from 'vitest';

import { BOOKINGS, bookThrough } from './testing/book-through';
import { diceFor } from './testing/dice';
import { DATABASE_RESTARTS, KILLS, SEED, TIMEOUT } from './testing/effort';
import { type Fleet, startFleet, useCluster } from './testing/fleet';
import { findViolations } from './testing/invariants';
import { range } from './testing/scene';

const cluster = useCluster();
const dice = diceFor(SEED);
const midLoad = () => 5 + dice.below(BOOKINGS / 2);

async function killRepeatedly(fleet: Fleet) {
  for (const turn of range(KILLS)) {
    const setbacks = await bookThrough(fleet, midLoad(), () =>
      fleet.kill(turn).then(() => fleet.revive(turn)),
    );
    expect(setbacks).toEqual(['no answer']);
  }
}

test(`${KILLS} kills mid-load lose and repeat no booking on the embedded database`, TIMEOUT, async () => {
  await killRepeatedly(await startFleet(1));
});

test(`${KILLS} kills mid-load lose and repeat no booking on PostgreSQL`, TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  await killRepeatedly(fleet);
  expect(await findViolations(fleet)).toEqual([]);
});

test(
  'while PostgreSQL crashes and restarts the API answers 503, then recovers by itself',
  TIMEOUT,
  async () => {
    const fleet = await startFleet(2, await cluster.createDatabase());
    for (let restarts = 0; restarts < DATABASE_RESTARTS; restarts += 1) {
      expect(await bookThrough(fleet, midLoad(), cluster.restart)).toEqual(['503 unavailable']);
    }
    expect(await findViolations(fleet)).toEqual([]);
  },
);

import { expect, test } from 'vitest';

import { INTERLEAVING_RUNS, SEED, TIMEOUT } from './testing/effort';
import { delayCommits, query, startFleet, useCluster } from './testing/fleet';
import { interleave } from './testing/interleave';
import { range } from './testing/scene';

const cluster = useCluster();
const START = new Date('2027-03-01T08:00:00+05:30');

test('random interleavings on two processes keep every invariant', TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  const seen = new Set<string>();
  let now = START;

  for (const seed of range(INTERLEAVING_RUNS).map((run) => SEED + run)) {
    const run = await interleave(fleet, seed, now);
    expect(run.violations, `SEED=${seed}`).toEqual([]);
    // PostgreSQL breaks a deadlock by failing one request, which would answer 500 or 503.
    const faults = run.outcomes.filter(
      (outcome) => !/ 20\d$| 409 slot_filled| 422 (?!invalid)| 40[34] /.test(outcome),
    );
    expect(faults, `SEED=${seed}`).toEqual([]);
    run.outcomes.forEach((outcome) => seen.add(outcome));
    now = run.now;
  }

  const contested = ['book 201', 'hold 201', 'hold 409 slot_filled', 'pay 200', 'cancel 200', 'push 200'];
  expect([...seen]).toEqual(expect.arrayContaining(contested));
});

test('control: the same run oversells once the slot lock is removed', TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  await delayCommits(fleet, '0.5');
  await query(
    fleet,
    `create or replace function lock_slots(claim claims) returns void language plpgsql as 'begin end'`,
  );

  const { violations } = await interleave(fleet, SEED, START);

  expect(violations.map(({ rule }) => rule)).toContain('slot oversold');
});

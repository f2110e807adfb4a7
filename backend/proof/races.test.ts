import { expect, test } from 'vitest';

import { ok } from '../testing/world';
import { TIMEOUT } from './testing/effort';
import { delayCommits, query, startFleet, useCluster } from './testing/fleet';
import { findViolations } from './testing/invariants';
import { openDiary, outcomeOf, signUpOwners, tally } from './testing/scene';

const cluster = useCluster();

test('of 1,000 owners who race for one seat, and for three, exactly 1 and 3 win', TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  const owners = await signUpOwners(fleet, 1000);

  for (const seats of [1, 3]) {
    // Each race is for a later slot, so that no earlier winner's pet is busy.
    const diary = await openDiary(fleet, seats, seats);
    const replies = await Promise.all(
      owners.map((owner, turn) => diary.book(turn, owner, seats - 1, turn % 3 ? 'online' : 'clinic')),
    );

    expect(tally(replies.map(outcomeOf))).toEqual({ '201': seats, '409 slot_filled': 1000 - seats });
    const stored = await query(fleet, 'select id from appointments where clinic_id = $1', [diary.clinicId]);
    const winners = replies.filter(({ status }) => status === 201);
    expect(stored.map(({ id }) => id).sort()).toEqual(winners.map(({ body }) => body.id).sort());
  }
  expect(await findViolations(fleet)).toEqual([]);
});

test('slow commits sell one seat once, and direct SQL cannot sell it again', TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  const [latecomer, ...owners] = await signUpOwners(fleet, 21);
  const diary = await openDiary(fleet, 2, 1);
  await delayCommits(fleet, '0.5');

  const replies = await Promise.all(owners.map((owner, turn) => diary.book(turn, owner, 0, 'online')));
  expect(tally(replies.map(outcomeOf))).toEqual({ '201': 1, '409 slot_filled': 19 });

  const { id } = ok(await diary.book(0, latecomer!, 1));
  const writes = [
    `insert into appointments select (jsonb_populate_record(visit, jsonb_build_object('id', 'copy',
       'starts_at', starts_at - interval '30 min', 'ends_at', starts_at))).* from appointments visit where id = $1`,
    `update appointments set starts_at = starts_at - interval '30 min' where id = $1`,
    `insert into desk_bookings (clinic_id, external_id, category, starts_at, ends_at, changed_at)
     select clinic_id, 'walk-in', category, starts_at, ends_at, changed_at from appointments where id = $1`,
  ];
  for (const write of writes) await expect(query(fleet, write, [id])).rejects.toThrow('Slot just filled');
  expect(await diary.seatsBooked()).toEqual([1, 1]);
  expect(await findViolations(fleet)).toEqual([]);
});

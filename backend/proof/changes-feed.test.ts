import { expect, test } from 'vitest';

import { ok } from '../testing/world';
import { FEED_WRITERS, TIMEOUT } from './testing/effort';
import { delayCommits, type Fleet, leaveUncommitted, query, startFleet, useCluster } from './testing/fleet';
import { openDiary, range, signUpOwners } from './testing/scene';

const cluster = useCluster();

/** Each call reads to the end of the feed in small pages, from the cursor that the last call left. */
async function follow(fleet: Fleet, clinicId?: string) {
  const { token } = await fleet.world().key(clinicId);
  let cursor = '';
  let turn = 0;
  return async function readOn(): Promise<string[]> {
    const page = ok(await fleet.client(turn++, token).get(`/clinic-system/changes?limit=7${cursor}`));
    cursor = `&cursor=${encodeURIComponent(page.nextCursor)}`;
    const ids = page.items.map((change: { id: string }) => change.id);
    return ids.length > 0 ? [...ids, ...(await readOn())] : [];
  };
}

test('the feed misses no change when transactions commit out of order', TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  const [slow, quick, ...owners] = await signUpOwners(fleet, FEED_WRITERS + 2);
  const diary = await openDiary(fleet, 24, 20);
  const readers = [await follow(fleet), await follow(fleet, diary.clinicId)];
  const readAll = () => Promise.all(readers.map((readOn) => readOn()));

  const first = ok(await diary.book(0, slow!, 0));
  expect(await readAll()).toEqual([[first.id], [first.id]]);
  const commit = await leaveUncommitted(fleet, `update appointments set status = 'cancelled' where id = $1`, [
    first.id,
  ]);
  const overtaker = ok(await diary.book(1, quick!, 1));
  expect(await readAll()).toEqual([[overtaker.id], [overtaker.id]]);
  await commit();
  expect(await readAll()).toEqual([[first.id], [first.id]]);

  await delayCommits(fleet, 'random() * 0.1');
  let isWriting = true;
  const writing = Promise.all(
    owners.map(async (owner, turn) => {
      const changed: string[] = [];
      for (const step of range(2)) {
        const { id } = ok(await diary.book(turn, owner, (turn + step) % 24));
        ok(await fleet.client(turn + 1, owner.token).post(`/appointments/${id}/cancel`));
        changed.push(id, id);
      }
      return changed;
    }),
  ).finally(() => (isWriting = false));
  const reading = readers.map(async (readOn) => {
    const heard: string[] = [];
    while (isWriting) heard.push(...(await readOn()));
    return [...heard, ...(await readOn())];
  });
  const [written, networkHeard, clinicHeard] = await Promise.all([writing, ...reading]);

  expect(networkHeard!.toSorted()).toEqual(written.flat().sort());
  expect(clinicHeard).toEqual(networkHeard);
  // One overtaking was staged above. The rest show that the writers really did commit out of order.
  const overtaken = await query(
    fleet,
    'select from changes early where exists (select from changes where id > early.id and position < early.position)',
  );
  expect(overtaken.length).toBeGreaterThan(1);
});

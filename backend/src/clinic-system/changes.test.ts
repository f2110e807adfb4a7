import { expect, inject, it } from 'vitest';

import { DAY, diaryScene } from '../../testing/diary-scene';
import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { at, type Client, ok, outcome } from '../../testing/world';

const server = useTestServer();
const SEATS = ['10:00', '10:30', '11:00', '11:30'].map((clock) => [clock, 9] as const);

/** Each call answers what is new since the last, read in pages of two. */
function follow(key: Client) {
  let cursor = '';
  return async () => {
    const news = [];
    for (;;) {
      const { items, nextCursor } = ok(await key.get(`/changes?limit=2&cursor=${cursor}`));
      cursor = nextCursor;
      if (items.length === 0) return news;
      news.push(...items);
    }
  };
}
const change = (id: string, data: object) => ({ type: 'appointment', id, data });

it('tells of a visit once it is confirmed, and of its move to both clinics', async () => {
  const { owner, pet, key, book } = await diaryScene(server.world, SEATS);
  const other = await diaryScene(server.world, SEATS);
  const [here, there] = [follow(key), follow(other.key)];
  const dropped = ok(await book('10:00', { payMode: 'online' }));
  ok(await owner.post(`/appointments/${dropped.id}/cancel`));
  const { id } = ok(await book('10:00', { payMode: 'online' }));
  expect(await here()).toEqual([]);

  ok(await owner.post('/payments', { purpose: 'appointment', refId: id }));
  const moved = { start: at(DAY, '11:00'), clinicId: other.clinic.id };
  ok(await owner.post(`/appointments/${id}/reschedule`, moved));
  ok(await owner.post(`/appointments/${id}/cancel`));
  const who = { owner: { phone: owner.phone }, pet: { id: pet.id, name: pet.name } };
  expect(await here()).toMatchObject([
    change(id, { status: 'confirmed', start: at(DAY, '10:00'), ...who }),
    change(id, moved),
  ]);
  expect(await there()).toMatchObject([change(id, moved), change(id, { status: 'cancelled' })]);
  expect(await here()).toEqual([]);
});

it('records each outcome once, and refunds a cancellation but not a no-show', async () => {
  const { owner, key, book } = await diaryScene(server.world, SEATS);
  const paidVisit = async (clock: string) => {
    const { id } = ok(await book(clock, { payMode: 'online' }));
    ok(await owner.post('/payments', { purpose: 'appointment', refId: id }));
    return id;
  };
  const [missed, called] = [await paidVisit('10:00'), await paidVisit('11:00')];
  const news = follow(key);
  await news();
  await server.world.setNow(at(DAY, '10:45'));
  const report = (id: string, status: string, reason?: string) =>
    key.post(`/appointments/${id}/status`, { status, reason });

  ok(await report(missed, 'no_show'));
  expect(ok(await report(missed, 'no_show')).paymentState).toBe('paid');
  ok(await report(missed, 'completed'));
  ok(await report(called, 'cancelled', 'The groomer is ill'));
  expect(outcome(await report(called, 'completed'))).toBe('422 wrong_status');
  expect(ok(await owner.get(`/appointments/${called}`))).toMatchObject({
    status: 'cancelled',
    cancelReason: 'The groomer is ill',
    paymentState: 'refunded',
  });
  expect((await news()).map(({ data }) => data.status)).toEqual(['no_show', 'completed', 'cancelled']);
});

it("keeps nothing that names an owner, their visit's notes included, once the account is deleted", async () => {
  const { owner, key, book } = await diaryScene(server.world, SEATS);
  ok(await owner.patch('/me', { name: 'Asha Rao' }));
  const notes = `Call Asha on ${owner.phone}`;
  const { id } = ok(await book('11:00', { notes }));
  expect(await follow(key)()).toMatchObject([change(id, { notes })]);

  ok(await owner.delete('/me'));
  const news = await follow(key)();
  expect(news.map(({ data }) => data.cancelReason)).toEqual([null, 'account_deleted']);
  const tables = ['changes', 'appointments'] as const;
  const rows = await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()));
  expect(JSON.stringify([news, rows])).not.toContain('Asha');
});

it('gives every reader each change once while many owners book', async () => {
  const { world } = server;
  const { clinic, service, key } = await diaryScene(world, SEATS);
  const wish = { clinicId: clinic.id, serviceItemId: service.id, payMode: 'clinic' };
  const made: string[] = [];
  let isWriting = true;
  const writing = Promise.all(
    [1, 2, 3, 4, 5, 6].map(async () => {
      const owner = await world.owner();
      const { id: petId } = await world.pet(owner);
      for (const [clock] of SEATS) {
        made.push(ok(await owner.post('/appointments', { ...wish, petId, start: at(DAY, clock) })).id);
      }
    }),
  ).finally(() => (isWriting = false));
  const readAll = async (news: ReturnType<typeof follow>) => {
    const seen = [];
    while (isWriting) seen.push(...(await news()));
    return [...seen, ...(await news())].map(({ id }) => id);
  };

  const [first, second] = await Promise.all([readAll(follow(key)), readAll(follow(key)), writing]);
  expect(first.toSorted()).toEqual(made.toSorted());
  expect(second).toEqual(first);
});

// The embedded database runs one transaction at a time, so none can overtake another there.
it.runIf(inject('clusterUrl'))('misses nothing when an earlier write commits after a later one', async () => {
  const { clinic, service, key, book } = await diaryScene(server.world, SEATS);
  const slow = ok(await book('10:00'));
  const other = await diaryScene(server.world, []);
  const news = follow(key);
  await news();

  await server.db.transaction().execute(async (db) => {
    const finished = { status: 'completed', changedAt: TEST_NOW } as const;
    await db.updateTable('appointments').set(finished).where('id', '=', slow.id).execute();
    const quick = ok(await other.book('11:30', { clinicId: clinic.id, serviceItemId: service.id }));
    expect(await news()).toMatchObject([{ id: quick.id }]);
  });
  expect(await news()).toMatchObject([change(slow.id, { status: 'completed' })]);
});

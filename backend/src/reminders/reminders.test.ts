import { describe, expect, test } from 'vitest';

import { bookingScene, DAY, listOf } from '../../testing/booking-scene';
import { useTestServer } from '../../testing/test-server';
import { at, type Client, ok, outcome } from '../../testing/world';

const server = useTestServer();

const nine = (date: string) => at(date, '09:00');
const openOf = async (owner: Client) =>
  (await listOf(owner, '/reminders?limit=100'))
    .filter(({ done }) => !done)
    .map(({ title, dueAt }) => [title, dueAt]);
const change = async (owner: Client, { id }: { id: string }, patch: object) =>
  ok(await owner.patch(`/reminders/${id}`, patch));

async function ownerWithPet() {
  const owner = await server.world.owner();
  const pet = await server.world.pet(owner);
  const add = (fields = {}, petId = pet.id) =>
    owner.post(`/pets/${petId}/reminders`, {
      type: 'custom',
      title: 'Pill',
      dueAt: nine('2027-03-05'),
      ...fields,
    });
  return { owner, pet, add };
}

describe("the owner's own", () => {
  test('can be added as already done', async () => {
    const { owner, add } = await ownerWithPet();
    expect(ok(await add({ done: true, repeatDays: 7 })).done).toBe(true);
    expect(await openOf(owner)).toEqual([['Pill', nine('2027-03-12')]]);
  });

  test('are tidied, paged soonest first across pets, edited and deleted', async () => {
    const { owner, pet, add } = await ownerWithPet();
    const cat = await server.world.pet(owner, { name: 'Mili', species: 'cat' });
    const created = await add({ type: ' Checkup', title: '  Teeth   check ', repeatDays: '३० days' });
    expect(created).toMatchObject({
      status: 201,
      body: { petId: pet.id, type: 'checkup', title: 'Teeth check', repeatDays: 30, done: false },
    });
    const sooner = ok(await add({ dueAt: '2027-03-03T09:00:00+05:30' }, cat.id));

    const first = ok(await owner.get('/reminders?limit=1'));
    expect(first.items).toEqual([sooner]);
    expect(ok(await owner.get(`/reminders?cursor=${first.nextCursor}`))).toEqual({
      items: [created.body],
      nextCursor: null,
    });

    const edited = await change(owner, created.body, { repeatDays: null, title: 'Teeth' });
    expect(edited).toEqual({ ...created.body, repeatDays: null, title: 'Teeth' });
    expect(await listOf(owner, `/pets/${pet.id}/reminders`)).toEqual([edited]);
    expect(outcome(await owner.delete(`/reminders/${edited.id}`))).toBe('204');
    expect(await listOf(owner, '/reminders')).toEqual([sooner]);
  });

  test('bad input names its field, and a second account finds nothing', async () => {
    const { owner, pet, add } = await ownerWithPet();
    const reminder = ok(await add());
    const mistakes = [{ title: ' ' }, { type: 'walk' }, { dueAt: '2027-03-05T09:00:00' }];
    for (const mistake of [...mistakes, ...[0, 1.5, 3651, 'weekly'].map((repeatDays) => ({ repeatDays }))]) {
      for (const reply of [await add(mistake), await owner.patch(`/reminders/${reminder.id}`, mistake)])
        expect([outcome(reply), Object.keys(reply.body.fields)]).toEqual([
          '422 invalid',
          Object.keys(mistake),
        ]);
    }

    const stranger = await ownerWithPet();
    const attempts = [
      await stranger.owner.get(`/pets/${pet.id}/reminders`),
      await stranger.add({}, pet.id),
      await stranger.owner.patch(`/reminders/${reminder.id}`, { done: true }),
      await stranger.owner.delete(`/reminders/${reminder.id}`),
    ];
    expect(attempts.map(outcome)).toEqual(Array(4).fill('404 not_found'));
    expect(await listOf(stranger.owner, '/reminders')).toEqual([]);
    expect(await listOf(owner, '/reminders')).toEqual([reminder]);
  });

  test('a repeating one has one next, however often done is toggled', async () => {
    const { owner, add } = await ownerWithPet();
    const weekly = ok(await add({ repeatDays: 7 }));
    await Promise.all([1, 2, 3].map(() => change(owner, weekly, { done: true })));
    expect(await openOf(owner)).toEqual([['Pill', nine('2027-03-12')]]);
    await change(owner, weekly, { done: false });
    expect(await openOf(owner)).toEqual([['Pill', nine('2027-03-05')]]);

    await change(owner, weekly, { done: true });
    await change(owner, (await listOf(owner, '/reminders'))[1], { title: 'Half a pill' });
    await change(owner, weekly, { done: false });
    await change(owner, weekly, { done: true });
    expect(await openOf(owner)).toEqual([['Half a pill', nine('2027-03-12')]]);
  });

  test('the next of a late one keeps the rhythm and falls after today', async () => {
    const { owner, add } = await ownerWithPet();
    await change(owner, ok(await add({ dueAt: nine('2027-02-01'), repeatDays: 7 })), { done: true });
    expect(await openOf(owner)).toEqual([['Pill', nine('2027-03-08')]]);
  });

  test('a pet has at most 50 open, and the list across pets keeps the 10 finished last', async () => {
    const { owner, pet, add } = await ownerWithPet();
    const replies = await Promise.all(Array.from({ length: 51 }, () => add()));
    expect(replies.map(outcome).sort()).toEqual([...Array(50).fill('201'), '422 limit_reached']);

    const [last, ...others] = await listOf(owner, '/reminders');
    await change(owner, last, { done: true });
    ok(await add());
    expect(outcome(await owner.patch(`/reminders/${last.id}`, { done: false }))).toBe('422 limit_reached');
    expect(await openOf(owner)).toHaveLength(50);

    await server.world.setNow(nine(DAY));
    for (const reminder of others.slice(0, 10)) await change(owner, reminder, { done: true });
    const finished = (await listOf(owner, '/reminders?limit=100')).filter(({ done }) => done);
    expect(finished.map(({ id }) => id)).toEqual(others.slice(0, 10).map(({ id }) => id));
    expect(await listOf(owner, `/pets/${pet.id}/reminders?limit=100`)).toHaveLength(51);
  });
});

describe('visits', () => {
  async function scene() {
    const { world } = server;
    const booking = await bookingScene(world, [
      ['10:00', 5],
      ['11:00', 5],
    ]);
    const key = await world.key();
    const report = async ({ id }: { id: string }, status: string) =>
      ok(await key.post(`/appointments/${id}/status`, { status }));

    async function bookOn(date: string, category: string) {
      const service = await world.service({ category });
      ok(await world.slots(booking.clinic.id, date, [['10:00', 1, 30, category]]));
      return ok(await booking.owner.book('10:00', { serviceItemId: service.id, start: at(date, '10:00') }));
    }
    const attend = async (date: string, category: string) =>
      report(await bookOn(date, category), 'completed');
    return { ...booking, report, bookOn, attend };
  }

  test("the confirmation's reminder moves with its visit and goes with it", async () => {
    const { owner, newOwner, report } = await scene();
    const remind = ({ id }: { id: string }, client: Client = owner) =>
      client.post(`/appointments/${id}/reminder`);
    const visit = ok(await owner.book('10:00'));
    expect(outcome(await remind(visit, await newOwner()))).toBe('404 not_found');
    expect(await openOf(owner)).toEqual([]);

    ok(await owner.delete(`/reminders/${ok(await remind(visit)).id}`));
    const reminder = ok(await remind(visit));
    expect(reminder).toMatchObject({ type: 'grooming', visitId: visit.id, dueAt: at(DAY, '10:00') });
    expect(ok(await remind(visit))).toEqual(reminder);
    ok(await owner.move(visit, '11:00'));
    expect(await openOf(owner)).toEqual([['Test Bath', at(DAY, '11:00')]]);

    ok(await owner.cancel(visit));
    expect(outcome(await remind(visit))).toBe('422 wrong_status');
    expect(await listOf(owner, '/reminders')).toEqual([]);

    const [missed, kept] = [ok(await owner.book('10:00')), ok(await owner.book('11:00'))];
    for (const each of [missed, kept]) ok(await remind(each));
    await report(missed, 'no_show');
    expect(await openOf(owner)).toEqual([['Test Bath', at(DAY, '11:00')]]);
    await report(kept, 'completed');
    expect((await listOf(owner, '/reminders'))[0]).toMatchObject({ visitId: kept.id, done: true });
  });

  test('a completed one keeps one check-up and one grooming reminder, moving only its own kind', async () => {
    const { owner, attend } = await scene();
    const expectDue = async (grooming: string, checkup: string) =>
      expect(await openOf(owner)).toEqual([
        ['Next grooming', nine(grooming)],
        ['Yearly check-up', nine(checkup)],
      ]);

    await attend('2027-03-03', 'surgery');
    await expectDue('2027-04-02', '2028-03-02');
    await attend('2027-03-04', 'vaccination');
    await expectDue('2027-04-02', '2028-03-02');
    await attend('2027-03-05', 'consultation');
    await expectDue('2027-04-02', '2028-03-04');
    await attend('2027-03-07', 'grooming');
    await attend('2027-03-06', 'grooming');
    await expectDue('2027-04-06', '2028-03-04');

    const [grooming, checkup] = await listOf(owner, '/reminders');
    await change(owner, grooming, { dueAt: nine('2027-03-20') });
    await change(owner, checkup, { title: checkup.title, dueAt: checkup.dueAt, done: false });
    await attend('2027-03-08', 'grooming');
    await attend('2027-03-09', 'consultation');
    await expectDue('2027-03-20', '2028-03-08');

    await change(owner, grooming, { done: true });
    await attend('2027-03-10', 'diagnostics');
    await expectDue('2027-04-09', '2028-03-08');
    await change(owner, grooming, { done: false });
    await change(owner, checkup, { type: 'grooming' });
    expect(await openOf(owner)).toHaveLength(3);
  });

  test('deleting a pet hides its reminders for good, and deleting the account erases them', async () => {
    const { owner, attend, bookOn, report } = await scene();
    await attend('2027-03-03', 'grooming');
    const unreported = await bookOn('2027-03-04', 'grooming');
    const [reminder] = await listOf(owner, '/reminders');
    await server.world.setNow(nine('2027-03-05'));

    ok(await owner.delete(`/pets/${owner.pet.id}`));
    await report(unreported, 'completed');
    expect(await listOf(owner, '/reminders')).toEqual([]);
    expect(outcome(await owner.patch(`/reminders/${reminder.id}`, { done: true }))).toBe('404 not_found');

    const stored = () =>
      server.db.selectFrom('reminders').select('id').where('userId', '=', owner.user.id).execute();
    expect(await stored()).toHaveLength(2);
    ok(await owner.delete('/me'));
    expect(await stored()).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';

import { DAY, diaryScene } from '../../testing/diary-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();
const NEXT_DAY = '2027-03-04';
const row = (clock: string, fields = {}) => ({
  serviceCategory: 'grooming',
  start: at(DAY, clock),
  durationMin: 30,
  capacity: 1,
  ...fields,
});

describe('a slot push', () => {
  it('names the row and field of an error, and changes nothing', async () => {
    const { clinic, key, path, slots } = await diaryScene(server.world, [['08:00', 7]]);
    ok(await key.put(path, { ...clinic, services: ['grooming'] }));
    ok(await server.world.slots(clinic.id, NEXT_DAY, [['00:00', 1]]));
    const before = await slots();
    for (const [bad, field, message] of [
      [row('10:15'), 'start', /overlaps row 0/],
      [row('23:45'), 'start', /overlaps a stored slot/],
      [row('11:00', { start: `${DAY}T11:00:00` }), 'start', /offset/],
      [row('11:00', { start: `${DAY}T20:00:00Z` }), 'start', /outside/],
      [row('11:00', { serviceCategory: 'surgery' }), 'serviceCategory', /does not offer/],
      [row('11:00', { capacity: -1 }), 'capacity', /negative/],
    ] as const) {
      const { body } = await key.put(`${path}/slots`, { from: DAY, to: DAY, slots: [row('10:00'), bad] });
      expect(body.fields).toEqual({ [`slots.1.${field}`]: expect.stringMatching(message) });
    }
    const backwards = await key.put(`${path}/slots`, { from: NEXT_DAY, to: DAY, slots: [] });
    expect(backwards.body.fields).toHaveProperty('to');
    expect(await slots()).toEqual(before);
  });

  it('replaces only its dates, cannot set booked, and may be far over 1 MB', async () => {
    const { clinic, key, path, slots, booked } = await diaryScene(server.world, [['08:00', 1]]);
    ok(await server.world.slots(clinic.id, NEXT_DAY, [['00:00', 5]]));
    const push = (mb: number, rows: unknown[]) =>
      key.put(`${path}/slots`, { from: DAY, to: DAY, slots: rows, padding: 'x'.repeat(mb * 2 ** 20) });
    ok(await push(7, [row('10:00', { booked: 1 }), row('23:30')]));
    expect(await booked()).toEqual([0, 0]);
    expect(await slots(NEXT_DAY)).toMatchObject([{ capacity: 5 }]);
  });

  it('reports the bookings that lose their room, drops none, and stops sales until there is room', async () => {
    const { world } = server;
    const { clinic, key, path, owner, book, slots } = await diaryScene(world, [['10:00', 2]]);
    const visit = ok(await book('10:00'));
    ok(await key.put(`${path}/desk-bookings/desk-1`, row('10:00')));
    const affected = { conflicts: [visit.id], deskConflicts: ['desk-1'] };

    expect(ok(await world.slots(clinic.id, DAY, []))).toEqual(affected);
    expect(ok(await world.slots(clinic.id, DAY, [['10:00', 1]]))).toEqual(affected);
    expect(await slots()).toMatchObject([{ capacity: 1, booked: 2, available: false }]);
    expect(ok(await owner.get(`/appointments/${visit.id}`))).toEqual(visit);
    expect(ok(await world.slots(clinic.id, DAY, [['10:00', 3]])).conflicts).toEqual([]);
    expect(await slots()).toMatchObject([{ booked: 2, available: true }]);
  });

  it('is safe while the app and the desk race for those very seats', async () => {
    const { world } = server;
    const { clinic, service, key, path, booked } = await diaryScene(world, [['10:00', 3]]);
    const wish = { clinicId: clinic.id, serviceItemId: service.id, start: at(DAY, '10:00') };
    const owners = await Promise.all([1, 2, 3, 4, 5].map(() => world.owner()));
    const pets = await Promise.all(owners.map((owner) => world.pet(owner)));
    const rounds = await Promise.all(
      owners.map((owner, index) =>
        Promise.all([
          world.slots(clinic.id, DAY, [['10:00', 3]]),
          owner.post('/appointments', { ...wish, petId: pets[index].id, payMode: 'clinic' }),
          key.put(`${path}/desk-bookings/desk-${index}`, row('10:00')),
        ]),
      ),
    );
    for (const [push] of rounds) expect(ok(push)).toEqual({ conflicts: [], deskConflicts: [] });
    const refused = rounds.flat().filter((reply) => reply.status >= 300);
    expect(refused.map(outcome)).toEqual(Array(7).fill('409 slot_filled'));
    expect(await booked()).toEqual([3]);
  });
});

it('a desk booking takes, moves and frees seats as the app does, and is safe to repeat', async () => {
  const { key, path, pet, book, booked } = await diaryScene(server.world, [
    ['10:00', 1],
    ['10:30', 1],
    ['11:00', 1],
  ]);
  const desk = `${path}/desk-bookings/walk-in`;
  const hour = { durationMin: 60 };
  expect(ok(await key.put(desk, row('10:00', hour)))).toEqual(ok(await key.put(desk, row('10:00', hour))));
  expect(outcome(await book('10:30'))).toBe('409 slot_filled');
  ok(await book('11:00'));

  expect(outcome(await key.put(desk, row('10:30', hour)))).toBe('409 slot_filled');
  expect(outcome(await key.put(desk, row('09:00')))).toBe('422 slot_unavailable');
  expect(outcome(await key.put(desk, row('11:00', { petId: pet.id })))).toBe('422 pet_busy');
  const elsewhere = await diaryScene(server.world, [['10:00', 1]]);
  ok(await elsewhere.key.put(`${elsewhere.path}/desk-bookings/walk-in`, row('10:00')));
  expect(await booked()).toEqual([1, 1, 1]);

  ok(await key.put(desk, row('10:30')));
  expect(await booked()).toEqual([0, 1, 1]);
  expect([(await key.delete(desk)).status, (await key.delete(desk)).status]).toEqual([204, 204]);
  expect([await booked(), await elsewhere.booked()]).toEqual([[0, 0, 1], [1]]);
});

import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { bookingScene, DAY, listOf } from '../../testing/booking-scene';
import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();

test('50 owners ask for one seat at once: one gets it and 49 hear that it filled', async () => {
  const { newOwner, booked, clinic } = await bookingScene(server.world, [['10:00', 1]]);
  const owners = await Promise.all(Array.from({ length: 50 }, newOwner));
  const replies = await Promise.all(
    owners.map((owner, index) => owner.book('10:00', { payMode: index % 2 ? 'online' : 'clinic' })),
  );
  expect(replies.map(outcome).sort()).toEqual(['201', ...Array(49).fill('409 slot_filled')]);
  expect(await booked()).toEqual([1]);
  const stored = server.db.selectFrom('appointments').select('id').where('clinicId', '=', clinic.id);
  expect(await stored.execute()).toHaveLength(1);
});

test('the database itself refuses an insert past capacity', async () => {
  const { owner, newOwner, booked } = await bookingScene(server.world, [['10:00', 2]]);
  const visit = ok(await owner.book('10:00'));
  const copyFor = ({ user, pet }: typeof owner) =>
    sql`insert into appointments
      select copy.* from appointments visit, jsonb_populate_record(visit,
        ${JSON.stringify({ id: randomUUID(), user_id: user.id, pet_id: pet.id })}) copy
      where visit.id = ${visit.id}`.execute(server.db);
  await copyFor(await newOwner());
  await expect(copyFor(await newOwner())).rejects.toMatchObject({ code: 'slot_filled' });
  expect(await booked()).toEqual([2]);
});

test('a visit takes a seat in every slot that it covers, and never runs into a break or a full slot', async () => {
  const rows = ['10:00', '10:30', '11:00', '12:00', '12:30'].map((clock) => [clock, 1] as const);
  const { owner, newOwner, booked, clinic } = await bookingScene(server.world, rows, { durationMin: 45 });
  const rival = await newOwner();
  expect(ok(await owner.book('10:30', { notes: 'Shy' }))).toMatchObject({
    status: 'confirmed',
    end: at(DAY, '11:15'),
    holdUntil: null,
    notes: 'Shy',
  });
  const desk = { serviceCategory: 'grooming', start: at(DAY, '12:30'), durationMin: 30 };
  ok(await server.world.push(`/clinics/${clinic.id}/desk-bookings/walk-in`, desk));

  for (const clock of ['10:00', '12:00']) expect(outcome(await rival.book(clock))).toBe('409 slot_filled');
  for (const clock of ['11:00', '12:30', '10:10', '15:00']) {
    expect(outcome(await rival.book(clock))).toBe('422 slot_unavailable');
  }
  expect(await booked()).toEqual([0, 1, 1, 0, 1]);
  expect(await listOf(rival, '/appointments')).toEqual([]);
});

test('a pet is never in two places, though two pets may share a slot', async () => {
  const { world } = server;
  const { owner, booked } = await bookingScene(world, [['10:00', 2]]);
  const elsewhere = await world.clinic();
  ok(
    await world.slots(elsewhere.id, DAY, [
      ['09:45', 1],
      ['10:30', 1],
    ]),
  );
  await owner.hold('10:00');
  expect(outcome(await owner.book('10:00'))).toBe('422 pet_busy');
  expect(outcome(await owner.book('09:45', { clinicId: elsewhere.id }))).toBe('422 pet_busy');
  ok(await owner.book('10:30', { clinicId: elsewhere.id }));
  ok(await owner.book('10:00', { petId: (await world.pet(owner)).id }));
  expect([await booked(), await booked(elsewhere.id)]).toEqual([[2], [0, 1]]);
});

test('a start lies from now to 30 days ahead, at a clinic that is open and offers the service', async () => {
  const { world } = server;
  const { owner, clinic } = await bookingScene(world, [['10:00', 1]]);
  for (const [date, clock, expected] of [
    ['2027-03-01', '08:00', '422 slot_unavailable'],
    ['2027-03-01', '08:01', '201'],
    ['2027-03-31', '23:30', '201'],
    ['2027-04-01', '00:00', '422 slot_unavailable'],
  ] as const) {
    ok(await world.slots(clinic.id, date, [[clock, 1]]));
    expect(outcome(await owner.book(clock, { start: at(date, clock) }))).toBe(expected);
  }
  for (const change of [
    { closures: [{ date: DAY, reason: 'Holi' }] },
    { services: ['vaccination'], closures: [] },
  ]) {
    ok(await world.push(`/clinics/${clinic.id}`, { ...clinic, ...change }));
    expect(outcome(await owner.book('10:00'))).toBe('422 slot_unavailable');
  }
  expect(await listOf(owner, '/appointments')).toHaveLength(2);
});

test("the wrong species, another owner's pet and bad input book nothing", async () => {
  const { owner, newOwner, booked } = await bookingScene(server.world, [['10:00', 1]], { species: ['cat'] });
  const cat = await server.world.pet(await newOwner(), { species: 'cat' });
  expect(outcome(await owner.book('10:00'))).toBe('422 species_not_allowed');
  expect(outcome(await owner.book('10:00', { petId: cat.id }))).toBe('404 not_found');
  const { body } = await owner.book('10:00', { start: `${DAY}T10:00:00`, notes: 'x'.repeat(301) });
  expect(Object.keys(body.fields)).toEqual(['start', 'notes']);
  expect(await booked()).toEqual([0]);
});

test('a repeated request key books once, and is refused for another request', async () => {
  const { owner, booked } = await bookingScene(server.world, [
    ['10:00', 5],
    ['11:00', 5],
  ]);
  const send = (clock: string) =>
    owner.post('/appointments', owner.request(clock), { 'idempotency-key': 'once' });
  const replies = await Promise.all(Array(5).fill('10:00').map(send));
  expect(new Set(replies.map((reply) => ok(reply).id)).size).toBe(1);
  expect(outcome(await send('11:00'))).toBe('422 idempotency_mismatch');
  expect(await booked()).toEqual([1, 0]);
});

test('an account has at most 3 unpaid holds and 25 upcoming visits, even when asked at once', async () => {
  const clocks = Array.from(
    { length: 28 },
    (_, index) => `${10 + Math.floor(index / 2)}:${index % 2 ? '30' : '00'}`,
  );
  const rows = clocks.map((clock) => [clock, 1] as const);
  const { owner } = await bookingScene(server.world, rows);
  const refusals = async (some: string[], payMode: string) => {
    const replies = await Promise.all(some.map((clock) => owner.book(clock, { payMode })));
    return replies.filter((reply) => reply.status !== 201).map(({ body }) => `${body.code}: ${body.message}`);
  };
  expect(await refusals(clocks.slice(0, 4), 'online')).toEqual([
    expect.stringMatching(/^limit_reached.* 3 /),
  ]);
  expect(await refusals(clocks.slice(4, 27), 'clinic')).toEqual([
    expect.stringMatching(/^limit_reached.* 25 /),
  ]);
  expect(await listOf(owner, '/appointments')).toHaveLength(25);

  await server.world.setNow(at('2027-03-01', '08:10'));
  expect(await refusals(clocks.slice(27), 'online')).toEqual([]);
});

test("a member's price, and the names, are fixed when booked and reach the invoice", async () => {
  const { world, db } = server;
  const rows = [
    ['10:00', 1],
    ['11:00', 1],
  ] as const;
  const { owner, clinic, service } = await bookingScene(world, rows, { pricePaise: 99_999 });
  await sql`insert into plans values ('care', 'Care', 365, 1, '{"grooming": 15}')`.execute(db);
  await sql`insert into memberships values ('m1', ${owner.user.id}, 'care', 'Care', '{"grooming": 15}',
    '2026-03-02', '2027-03-01', false, ${TEST_NOW})`.execute(db);
  const quote = async (serviceItemId = service.id) =>
    ok(await owner.post('/appointments/quote', { serviceItemId }));
  const price = { pricePaise: 99_999, discountPaise: 14_999, amountPaise: 85_000 };
  expect(await quote((await world.service({ memberDiscountCategory: 'surgery' })).id)).toMatchObject({
    discountPaise: 0,
  });

  await world.setNow(at('2027-03-01', '23:59'));
  expect(await quote()).toEqual(price);
  const visit = await owner.hold('10:00');
  await world.setNow(at(DAY, '00:00'));
  ok(await world.push(`/services/${service.id}`, { ...service, name: 'Spa', pricePaise: 200_000 }));
  ok(await world.push(`/clinics/${clinic.id}`, { ...clinic, name: 'Renamed' }));
  expect(await quote()).toEqual({ pricePaise: 200_000, discountPaise: 0, amountPaise: 200_000 });

  expect(ok(await owner.pay(visit)).amountPaise).toBe(85_000);
  expect(await owner.read(visit)).toMatchObject({
    ...price,
    serviceName: 'Test Bath',
    clinicName: 'Test Clinic',
  });
  const [invoice] = await listOf(owner, '/invoices');
  expect(invoice.totalPaise).toBe(85_000);
  expect(invoice.lines).toEqual([
    { desc: `Test Bath for Bruno at Test Clinic (${visit.reference})`, qty: 1, amountPaise: 99_999 },
    { desc: 'Member discount', qty: 1, amountPaise: -14_999 },
  ]);
});

test('a visit is upcoming until its end, lists come in pages, and only its owner can reach it', async () => {
  const { owner, newOwner } = await bookingScene(server.world, [
    ['10:00', 1],
    ['11:00', 1],
  ]);
  const [late, early] = [await owner.bookPaid('11:00'), ok(await owner.book('10:00'))];
  const ids = async (query: string) =>
    (await listOf(owner, `/appointments?${query}`)).map((visit) => visit.id);
  const stranger = await newOwner();
  const attempts = [
    stranger.get(`/appointments/${late.id}`),
    stranger.cancel(late),
    stranger.move(late, '10:00'),
    stranger.pay(late),
  ];
  expect((await Promise.all(attempts)).map(outcome)).toEqual(Array(4).fill('404 not_found'));

  await server.world.setNow(at(DAY, '10:29'));
  const page = ok(await owner.get('/appointments?when=upcoming&limit=1'));
  expect([page.items[0].id, ...(await ids(`when=upcoming&cursor=${page.nextCursor}`))]).toEqual([
    early.id,
    late.id,
  ]);
  await server.world.setNow(at(DAY, '10:30'));
  expect([await ids('when=past'), await ids('when=upcoming')]).toEqual([[early.id], [late.id]]);
});

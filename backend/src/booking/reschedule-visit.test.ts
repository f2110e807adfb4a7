import { expect, test } from 'vitest';

import { bookingScene, DAY, listOf } from '../../testing/booking-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();
const MORNING = ['10:00', '10:30', '11:00', '11:30', '12:00'].map((clock) => [clock, 1] as const);

test('a move may overlap its old time, and keeps the reference, price, length and payment', async () => {
  const { owner, booked, service } = await bookingScene(server.world, MORNING, { durationMin: 60 });
  const visit = await owner.bookPaid('10:00');
  ok(await server.world.push(`/services/${service.id}`, { ...service, pricePaise: 5, durationMin: 30 }));
  const moved = ok(await owner.move(visit, '10:30'));
  expect(moved).toEqual({ ...visit, start: at(DAY, '10:30'), end: at(DAY, '11:30'), history: moved.history });
  expect(moved.history).toMatchObject([{ event: 'held' }, { event: 'confirmed' }, { event: 'rescheduled' }]);
  expect(await booked()).toEqual([0, 1, 1, 0, 0]);
  expect(await listOf(owner, '/payments')).toMatchObject([{ status: 'success' }]);
});

test('a move that fails keeps the old seat', async () => {
  const { owner, newOwner, booked } = await bookingScene(server.world, MORNING);
  const visit = ok(await owner.book('10:00'));
  ok(await owner.book('10:30'));
  await (await newOwner()).hold('11:00');
  ok(await server.world.slots(visit.clinicId, '2027-04-01', [['10:00', 1]]));
  expect(outcome(await owner.move(visit, '10:30'))).toBe('422 pet_busy');
  expect(outcome(await owner.move(visit, '11:00'))).toBe('409 slot_filled');
  expect(outcome(await owner.move(visit, '15:00'))).toBe('422 slot_unavailable');
  expect(outcome(await owner.move(visit, '10:00', { start: at('2027-04-01', '10:00') }))).toBe(
    '422 slot_unavailable',
  );
  expect(outcome(await owner.move(visit, '11:30', { clinicId: 'nowhere' }))).toBe('404 not_found');
  expect(await owner.read(visit)).toEqual(visit);
  expect(await booked()).toEqual([1, 1, 1, 0, 0]);
});

test('of two visits that move to one seat at once, one moves and the other stays', async () => {
  const { owner, newOwner, booked } = await bookingScene(server.world, MORNING);
  const rival = await newOwner();
  const [mine, theirs] = [ok(await owner.book('10:00')), ok(await rival.book('11:00'))];
  const replies = await Promise.all([owner.move(mine, '10:30'), rival.move(theirs, '10:30')]);
  expect(replies.map(outcome).sort()).toEqual(['200', '409 slot_filled']);
  expect(await booked()).toEqual(replies[0].status === 200 ? [0, 1, 1, 0, 0] : [1, 1, 0, 0, 0]);
});

test('a move between clinics reaches both feeds and no other, and an unpaid hold reaches none', async () => {
  const { world } = server;
  const { owner, clinic, booked } = await bookingScene(world, MORNING);
  const [other, bystander] = [await world.clinic({ name: 'Other' }), await world.clinic()];
  ok(await world.slots(other.id, DAY, [['12:00', 1]]));
  ok(await owner.cancel(await owner.hold('11:00')));
  const visit = ok(await owner.book('10:00'));
  expect(ok(await owner.move(visit, '12:00', { clinicId: other.id })).clinicName).toBe('Other');
  expect([await booked(), await booked(other.id)]).toEqual([[0, 0, 0, 0, 0], [1]]);

  const feed = async (clinicId: string) => listOf(await world.key(clinicId), '/changes');
  const entry = (clinicId: string, clock: string) => ({
    type: 'appointment',
    id: visit.id,
    data: { clinicId, start: at(DAY, clock), owner: { phone: owner.phone }, pet: { name: 'Bruno' } },
  });
  expect(await feed(clinic.id)).toMatchObject([entry(clinic.id, '10:00'), entry(other.id, '12:00')]);
  expect(await feed(other.id)).toMatchObject([entry(other.id, '12:00')]);
  expect(await feed(bystander.id)).toEqual([]);
});

test('a visit can move until exactly 2 hours before it, and not once cancelled', async () => {
  const { owner, booked } = await bookingScene(server.world, MORNING);
  const [visit, dropped] = [ok(await owner.book('10:00')), ok(await owner.book('12:00'))];
  ok(await owner.cancel(dropped));
  expect(outcome(await owner.move(dropped, '11:30'))).toBe('422 too_late');
  await server.world.setNow(at(DAY, '08:00'));
  ok(await owner.move(visit, '10:30'));
  await server.world.setNow(`${DAY}T08:30:00.001+05:30`);
  expect(outcome(await owner.move(visit, '12:00'))).toBe('422 too_late');
  expect(await booked()).toEqual([0, 1, 0, 0, 0]);
});

test('moving a hold does not extend it', async () => {
  const { owner } = await bookingScene(server.world, MORNING);
  const hold = await owner.hold('10:00');
  await server.world.setNow(at('2027-03-01', '08:05'));
  expect(ok(await owner.move(hold, '11:00'))).toMatchObject({
    status: 'pending_payment',
    holdUntil: hold.holdUntil,
  });
});

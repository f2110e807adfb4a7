import { expect, test } from 'vitest';

import { bookingScene, DAY, listOf } from '../../testing/booking-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();
const scene = () =>
  bookingScene(server.world, [
    ['10:00', 2],
    ['14:00', 2],
  ]);
const JUST_TOO_LATE = `${DAY}T08:00:00.001+05:30`;

test('cancelling exactly 2 hours before refunds once; a moment later only a hold can be dropped', async () => {
  const { owner, newOwner, booked, clinic } = await scene();
  const slow = await newOwner();
  const [visit, kept] = [await owner.bookPaid('10:00'), await slow.bookPaid('10:00')];
  await server.world.setNow(at(DAY, '08:00'));
  (await Promise.all([owner.cancel(visit), owner.cancel(visit)])).forEach(ok);
  expect(await owner.read(visit)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'owner',
    paymentState: 'refunded',
  });
  expect(await listOf(owner, '/payments')).toMatchObject([{ status: 'refunded' }]);
  expect(await listOf(owner, '/invoices')).toMatchObject([{ status: 'refunded' }]);

  await server.world.setNow(JUST_TOO_LATE);
  const { body } = await slow.cancel(kept);
  expect(body).toMatchObject({ code: 'too_late', message: expect.stringContaining(clinic.phone) });
  expect(await slow.read(kept)).toEqual({ ...kept, canChange: false });
  expect(await listOf(slow, '/invoices')).toMatchObject([{ status: 'paid' }]);

  const hold = await owner.hold('10:00');
  expect(ok(await owner.cancel(hold)).status).toBe('cancelled');
  expect(outcome(await owner.pay(hold))).toBe('422 not_payable');
  expect(await booked()).toEqual([1, 0]);
});

test('a clinic cancels at any time with a reason and a refund, and a no-show is not refunded', async () => {
  const { world } = server;
  const { owner, clinic } = await scene();
  const [missed, calledOff] = [await owner.bookPaid('10:00'), await owner.bookPaid('14:00')];
  const [desk, otherDesk] = [await world.key(clinic.id), await world.key((await world.clinic()).id)];
  await world.setNow(at(DAY, '14:05'));

  const path = `/appointments/${missed.id}/status`;
  expect(outcome(await otherDesk.post(path, { status: 'cancelled' }))).toBe('403 forbidden');
  ok(await desk.post(path, { status: 'no_show' }));
  expect(outcome(await owner.cancel(missed))).toBe('422 too_late');
  ok(await desk.post(`/appointments/${calledOff.id}/status`, { status: 'cancelled', reason: 'Power cut' }));
  expect(outcome(await desk.post(`/appointments/${calledOff.id}/status`, { status: 'completed' }))).toBe(
    '422 wrong_status',
  );

  expect(await listOf(owner, '/appointments?when=past')).toMatchObject([
    { status: 'cancelled', cancelledBy: 'clinic', cancelReason: 'Power cut', paymentState: 'refunded' },
    { status: 'no_show', paymentState: 'paid' },
  ]);
  expect(await listOf(owner, '/invoices')).toMatchObject([{ status: 'refunded' }, { status: 'paid' }]);
});

test("deleting a pet refunds that pet's visits and keeps its invoices, unless a visit is too near", async () => {
  const { owner, booked, clinic } = await scene();
  const near = await server.world.pet(owner);
  const visit = await owner.bookPaid('14:00');
  await owner.bookPaid('10:00', { petId: near.id });
  await owner.bookPaid('14:00', { petId: near.id });
  await server.world.setNow(JUST_TOO_LATE);

  const { body } = await owner.delete(`/pets/${near.id}`);
  expect(body).toMatchObject({ code: 'too_late', message: expect.stringContaining(clinic.phone) });
  expect(await booked()).toEqual([1, 2]);

  ok(await owner.delete(`/pets/${owner.pet.id}`));
  expect(await owner.read(visit)).toMatchObject({ cancelReason: 'pet_deleted', paymentState: 'refunded' });
  expect(await listOf(owner, '/pets')).toMatchObject([{ id: near.id }]);
  expect(await listOf(owner, '/invoices')).toMatchObject([
    { status: 'paid' },
    { status: 'paid' },
    { status: 'refunded' },
  ]);
  expect(await booked()).toEqual([1, 1]);
});

test('deleting an account waits for a visit that is too near, then refunds the rest', async () => {
  const { owner, booked } = await scene();
  await owner.bookPaid('10:00');
  await owner.bookPaid('14:00');
  await server.world.setNow(JUST_TOO_LATE);
  const { body } = await owner.delete('/me');
  expect(body).toMatchObject({ code: 'too_late', message: expect.stringMatching(/2 Mar,? 10:30\sam IST/) });
  expect(await booked()).toEqual([1, 1]);

  await server.world.setNow(at(DAY, '10:30'));
  ok(await owner.delete('/me'));
  expect((await owner.get('/invoices')).status).toBe(401);
  expect(await booked()).toEqual([1, 0]);
  const kept = server.db.selectFrom('invoices').select('status').where('userId', '=', owner.user.id);
  expect(await kept.orderBy('number').execute()).toEqual([{ status: 'paid' }, { status: 'refunded' }]);
});

test('a pet cannot change to a species that its upcoming visit is not for', async () => {
  const { owner } = await bookingScene(server.world, [['10:00', 1]], { species: ['dog'] });
  const visit = ok(await owner.book('10:00'));
  const path = `/pets/${owner.pet.id}`;
  expect(outcome(await owner.patch(path, { species: 'cat' }))).toBe('422 invalid');
  expect(ok(await owner.get(path)).species).toBe('dog');
  ok(await owner.cancel(visit));
  ok(await owner.patch(path, { species: 'cat' }));
});

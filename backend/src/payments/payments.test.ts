import { afterEach, expect, test, vi } from 'vitest';

import { bookingScene, DAY, listOf } from '../../testing/booking-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';
import { StandInGateway } from '../demo/gateway';

const server = useTestServer();
const scene = (serviceFields = {}) => bookingScene(server.world, [['10:00', 1]], serviceFields);
const HOLD_END = at('2027-03-01', '08:10');
const { charge } = StandInGateway.prototype;

afterEach(() => void vi.restoreAllMocks());

/** Makes every charge go through, and runs `after` before the gateway answers. */
function afterCharge(after: () => Promise<unknown>) {
  return vi.spyOn(StandInGateway.prototype, 'charge').mockImplementation(async function (
    this: StandInGateway,
    request,
  ) {
    const answer = await charge.call(this, request);
    await after();
    return answer;
  });
}

function whileCharging(meanwhile: () => Promise<unknown>) {
  let once: Promise<unknown> | undefined;
  afterCharge(() => (once ??= meanwhile()));
}

/** The gateway's own record of the money taken for a visit. */
function chargesFor({ id }: { id: string }) {
  return server.db
    .selectFrom('demoCharges')
    .innerJoin('payments', 'payments.id', 'reference')
    .select('refunded')
    .where('refId', '=', id)
    .where('demoCharges.status', '=', 'success')
    .execute();
}

test('a hold lasts 10 minutes, a failed payment does not extend it, and its seat is free that instant', async () => {
  const { world } = server;
  const { owner, newOwner, booked } = await scene();
  const [hold, rival] = [await owner.hold('10:00'), await newOwner()];
  await world.setNow('2027-03-01T08:09:59.999+05:30');
  ok(await world.api.post('/demo/payments', { next: 'failed' }));
  expect(ok(await owner.pay(hold)).status).toBe('failed');
  expect(await owner.read(hold)).toMatchObject({
    status: 'pending_payment',
    holdUntil: HOLD_END,
    paymentState: 'failed',
  });
  expect(outcome(await rival.book('10:00'))).toBe('409 slot_filled');

  await world.setNow(HOLD_END);
  expect(await owner.read(hold)).toMatchObject({ status: 'cancelled', cancelReason: 'hold_expired' });
  expect(await booked()).toEqual([0]);
  ok(await rival.book('10:00'));
  expect(outcome(await owner.pay(hold))).toBe('409 slot_filled');
  expect(outcome(await owner.post(`/appointments/${hold.id}/pay-at-clinic`))).toBe('409 slot_filled');
  expect([await chargesFor(hold), await listOf(owner, '/invoices'), await booked()]).toEqual([[], [], [1]]);
});

test('paying for an expired hold runs every check again, and succeeds once they pass', async () => {
  const { world } = server;
  const { owner, clinic, booked } = await scene();
  const hold = await owner.hold('10:00');
  await world.setNow(HOLD_END);
  const clash = ok(await owner.book('10:00'));
  expect(outcome(await owner.pay(hold))).toBe('422 pet_busy');
  ok(await owner.cancel(clash));

  ok(await owner.patch(`/pets/${owner.pet.id}`, { species: 'cat' }));
  await world.service({ id: hold.serviceItemId, species: ['dog'] });
  expect(outcome(await owner.pay(hold))).toBe('422 species_not_allowed');
  await world.service({ id: hold.serviceItemId });

  await world.clinic({ id: clinic.id, closures: [{ date: DAY, reason: 'Holi' }] });
  expect(outcome(await owner.pay(hold))).toBe('422 slot_unavailable');
  await world.clinic({ id: clinic.id, closures: [] });

  await world.setNow(at(DAY, '10:00'));
  expect(outcome(await owner.pay(hold))).toBe('422 slot_unavailable');
  expect(await listOf(owner, '/payments')).toEqual([]);

  await world.setNow(at(DAY, '09:59'));
  expect(ok(await owner.pay(hold)).status).toBe('success');
  expect(await owner.read(hold)).toMatchObject({
    status: 'confirmed',
    cancelReason: null,
    paymentState: 'paid',
  });
  expect(await booked()).toEqual([1]);
});

test('a live hold can be paid for after the clinic cuts its seat', async () => {
  const { owner, clinic } = await scene();
  const hold = await owner.hold('10:00');
  expect(ok(await server.world.slots(clinic.id, DAY, [['10:00', 0]])).conflicts).toEqual([hold.id]);
  expect(ok(await owner.pay(hold)).status).toBe('success');
});

test.each(['is sold', 'is dropped', 'becomes pay-at-clinic'])(
  'a charge is refunded by itself when the hold %s while it is in flight',
  async (event) => {
    const { owner, newOwner, booked } = await scene();
    const [hold, rival] = [await owner.hold('10:00'), await newOwner()];
    whileCharging(async () => {
      if (event === 'is dropped') return ok(await owner.cancel(hold));
      if (event !== 'is sold') return ok(await owner.post(`/appointments/${hold.id}/pay-at-clinic`));
      await server.world.setNow(HOLD_END);
      return ok(await rival.book('10:00'));
    });
    expect(ok(await owner.pay(hold)).status).toBe('refunded');
    expect(await chargesFor(hold)).toEqual([{ refunded: true }]);
    expect((await owner.read(hold)).status).toBe(
      event === 'becomes pay-at-clinic' ? 'confirmed' : 'cancelled',
    );
    expect(await listOf(owner, '/invoices')).toEqual([]);
    expect(await booked()).toEqual([event === 'is dropped' ? 0 : 1]);
  },
);

test('after a failure, Pay pressed 12 times at once and again later charges once', async () => {
  const { owner } = await scene();
  const hold = await owner.hold('10:00');
  ok(await server.world.api.post('/demo/payments', { next: 'failed' }));
  ok(await owner.pay(hold));
  const presses = Array.from({ length: 12 }, (_, index) =>
    owner.pay(hold, { 'idempotency-key': `press-${index % 6}` }),
  );
  const payments = [...(await Promise.all(presses)), await owner.pay(hold)].map(ok);
  expect(payments).toEqual(Array(13).fill({ ...payments[0], status: 'success', amountPaise: 100_000 }));
  expect(await chargesFor(hold)).toEqual([{ refunded: false }]);
  expect(await listOf(owner, '/payments')).toMatchObject([{ status: 'success' }, { status: 'failed' }]);
  expect(await listOf(owner, '/invoices')).toHaveLength(1);
});

test('a lost answer reads as checking, a silent refund as pending, and neither charges twice', async () => {
  const { owner, booked } = await scene();
  const hold = await owner.hold('10:00');
  const lostAnswer = afterCharge(() => Promise.reject(new Error('The answer was lost')));
  expect(outcome(await owner.pay(hold))).toBe('503 payment_pending');
  expect((await owner.read(hold)).paymentState).toBe('checking');
  lostAnswer.mockRestore();
  expect(ok(await owner.pay(hold)).status).toBe('success');

  const silence = vi.spyOn(StandInGateway.prototype, 'refund').mockRejectedValue(new Error('No answer'));
  expect(ok(await owner.cancel(hold))).toMatchObject({ status: 'cancelled', paymentState: 'refund_pending' });
  expect(await booked()).toEqual([0]);
  silence.mockRestore();
  expect(ok(await owner.pay(hold)).status).toBe('refunded');
  expect(await chargesFor(hold)).toEqual([{ refunded: true }]);
  expect(await listOf(owner, '/invoices')).toMatchObject([{ status: 'refunded' }]);
});

test('a free visit and a pay-at-clinic visit are confirmed with no payment and no invoice', async () => {
  const [free, priced] = [await scene({ pricePaise: 0 }), await scene()];
  const hold = await priced.owner.hold('10:00');
  const switched = ok(await priced.owner.post(`/appointments/${hold.id}/pay-at-clinic`));
  expect(switched.payMode).toBe('clinic');
  for (const [owner, visit] of [
    [free.owner, await free.owner.hold('10:00')],
    [priced.owner, switched],
  ]) {
    expect(visit).toMatchObject({ status: 'confirmed', holdUntil: null });
    expect(outcome(await owner.pay(visit))).toBe('422 not_payable');
    expect([await listOf(owner, '/payments'), await listOf(owner, '/invoices')]).toEqual([[], []]);
  }
});

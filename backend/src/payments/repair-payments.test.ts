import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';
import { expect, inject, onTestFinished, test, vi } from 'vitest';

import { bookingScene, listOf } from '../../testing/booking-scene';
import { createDatabaseAt } from '../../testing/postgres';
import { at, clientFor, ok, outcome, World } from '../../testing/world';
import { readSettings } from '../application/settings';
import { startDemo } from '../application/start-demo';
import { StandInGateway } from '../demo/gateway';

test('a restart finishes an unrecorded charge and an unsent refund, with no second charge', async () => {
  const clusterUrl = inject('clusterUrl');
  const databaseUrl = clusterUrl && (await createDatabaseAt(clusterUrl));
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-clinic-test-'));
  const start = () => startDemo({ ...readSettings({}), port: 0, dataDir, databaseUrl, sampleData: false });
  let running = await start();
  onTestFinished(async () => {
    vi.restoreAllMocks();
    await running.stop();
    await rm(dataDir, { recursive: true });
  });

  // A restart forgets a frozen clock, so this runs on the real one.
  const day = shiftDate(indiaDate(Date.now()), 2);
  const world = new World(running.url);
  const { owner, clinic } = await bookingScene(world, []);
  ok(
    await world.slots(clinic.id, day, [
      ['10:00', 1],
      ['11:00', 1],
    ]),
  );
  const cancelled = await owner.bookPaid('10:00', { start: at(day, '10:00') });
  const held = await owner.hold('11:00', { start: at(day, '11:00') });

  const { charge } = StandInGateway.prototype;
  vi.spyOn(StandInGateway.prototype, 'refund').mockRejectedValue(new Error('No answer'));
  vi.spyOn(StandInGateway.prototype, 'charge').mockImplementation(async function (
    this: StandInGateway,
    request,
  ) {
    await charge.call(this, request);
    throw new Error('The answer was lost');
  });
  expect(ok(await owner.cancel(cancelled)).paymentState).toBe('refund_pending');
  expect(outcome(await owner.pay(held))).toBe('503 payment_pending');
  await running.stop();
  vi.restoreAllMocks();

  running = await start();
  const returning = clientFor(`${running.url}/api/v1`, owner.token);
  await expect
    .poll(() => listOf(returning, '/invoices'), { timeout: 30_000 })
    .toMatchObject([
      { sourceId: held.id, status: 'paid' },
      { sourceId: cancelled.id, status: 'refunded' },
    ]);
  expect(ok(await returning.get(`/appointments/${held.id}`)).status).toBe('confirmed');
  const ledger = running.backend.db.selectFrom('demoCharges').select('refunded').orderBy('reference');
  expect(await ledger.execute()).toEqual([{ refunded: true }, { refunded: false }]);
});

import { expect, test } from 'vitest';

import { ok } from '../testing/world';
import { TIMEOUT } from './testing/effort';
import { leaveUncommitted, query, startFleet, useCluster } from './testing/fleet';
import { findViolations } from './testing/invariants';
import { openDiary, signUpOwners } from './testing/scene';

const cluster = useCluster();
const PATIENCE = { timeout: 40_000 };

test(
  'a kill between a charge and its record, or during a refund, is repaired on restart',
  TIMEOUT,
  async () => {
    // With a second process, its repair job could finish the payment before the kill.
    const fleet = await startFleet(1, await cluster.createDatabase());
    const [owner] = await signUpOwners(fleet, 1);
    const diary = await openDiary(fleet, 1, 1);
    const { id } = ok(await diary.book(0, owner!, 0, 'online'));
    const api = () => fleet.client(0, owner!.token);
    const pay = (key: string) =>
      api().post('/payments', { purpose: 'appointment', refId: id }, { 'idempotency-key': key });
    const visit = async () => ok(await api().get(`/appointments/${id}`));
    const ledger = () => query(fleet, 'select status, refunded from demo_charges');
    const payments = () => query(fleet, 'select status, refund_due from payments');

    ok(await api().post('/demo/payments', { next: 'success', delayMs: 60_000 }));
    const paying = pay('first').catch(() => 'no answer');
    await expect.poll(ledger, PATIENCE).toEqual([{ status: 'success', refunded: false }]);
    await fleet.kill(0);
    expect(await paying).toBe('no answer');
    expect(await payments()).toEqual([{ status: 'created', refund_due: false }]);
    expect((await findViolations(fleet)).map(({ rule }) => rule)).toContain('charge with no visit or refund');

    await query(fleet, 'update demo_charges set ready_at = now()');
    await fleet.revive(0);
    await expect.poll(visit, PATIENCE).toMatchObject({ status: 'confirmed', paymentState: 'paid' });
    for (const key of ['first', 'second']) expect(ok(await pay(key)).status).toBe('success');
    expect(await ledger()).toEqual([{ status: 'success', refunded: false }]);
    expect(await findViolations(fleet)).toEqual([]);

    // A lock on the gateway's ledger stalls the refund.
    const releaseGateway = await leaveUncommitted(fleet, 'select from demo_charges for update');
    const cancelling = api()
      .post(`/appointments/${id}/cancel`)
      .catch(() => 'no answer');
    await expect.poll(payments, PATIENCE).toEqual([{ status: 'success', refund_due: true }]);
    await fleet.kill(0);
    expect(await cancelling).toBe('no answer');
    await releaseGateway();

    await fleet.revive(0);
    await expect.poll(visit, PATIENCE).toMatchObject({ status: 'cancelled', paymentState: 'refunded' });
    expect(await ledger()).toEqual([{ status: 'success', refunded: true }]);
    expect(await findViolations(fleet)).toEqual([]);
  },
);

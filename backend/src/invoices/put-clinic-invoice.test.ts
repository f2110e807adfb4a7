import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { bookingScene, listOf } from '../../testing/booking-scene';
import { pdfPages } from '../../testing/pdf-text';
import { useTestServer } from '../../testing/test-server';
import { ok, outcome } from '../../testing/world';

const server = useTestServer();

const linesAt = (amountPaise: number) => [{ desc: 'Ear drops', qty: 2, amountPaise }];
const serialOf = (invoice: { number: string }) => Number(invoice.number.split('/')[1]);

/** An owner who has prepaid a visit, and the key of its clinic. */
async function invoiceScene() {
  const { world, db } = server;
  const { owner, newOwner, clinic } = await bookingScene(world, [['10:00', 5]]);
  ok(await owner.patch('/me', { name: 'Asha Rao', city: 'Pune' }));
  const visit = await owner.bookPaid('10:00');
  const desk = await world.key(clinic.id);
  const path = (externalId = 'bill-1') => `/clinics/${clinic.id}/invoices/${externalId}`;
  const push = (fields = {}, externalId?: string) =>
    desk.put(path(externalId), { userId: owner.user.id, lines: linesAt(50_000), ...fields });
  const pay = ({ id }: { id: string }) => owner.post('/payments', { purpose: 'invoice', refId: id });
  const charges = ({ id }: { id: string }) =>
    db
      .selectFrom('payments')
      .innerJoin('demoCharges', 'reference', 'id')
      .select(['amountPaise', 'demoCharges.status', 'refunded'])
      .where('refId', '=', id)
      .orderBy('id')
      .execute();
  return {
    owner,
    newOwner,
    clinic,
    visit,
    desk,
    path,
    push,
    pay,
    charges,
    read: async () => ok(await desk.get(path())),
    feed: async () => (await listOf(desk, '/changes')).filter((change) => change.type === 'invoice'),
    /** Makes a push while the gateway is holding the invoice's charge, and answers the payment. */
    async payAcross(invoice: { id: string }, fields: object) {
      ok(await world.api.post('/demo/payments', { next: 'success', delayMs: 1_500 }));
      const paying = pay(invoice);
      await expect.poll(() => charges(invoice), { interval: 10, timeout: 10_000 }).toHaveLength(1);
      expect(ok(await push(fields)).paymentState).toBe('checking');
      return ok(await paying);
    },
  };
}

test('a push is safe to repeat, and is corrected and voided under one number with no gaps', async () => {
  const { owner, push, pay, read, charges } = await invoiceScene();
  const [prepaid] = await listOf(owner, '/invoices');
  const repeats = (await Promise.all([push(), push(), push()])).map(ok);
  const [invoice] = repeats;
  expect(repeats).toEqual([invoice, invoice, invoice]);
  expect(invoice).toMatchObject({ status: 'unpaid', totalPaise: 50_000, clinicName: 'Test Clinic' });
  expect(await listOf(owner, '/invoices')).toEqual([invoice, prepaid]);

  const lines = [...linesAt(60_000), { desc: 'Member discount', qty: 1, amountPaise: -6_000 }];
  expect(ok(await push({ lines, totalPaise: 54_000 }))).toEqual({ ...invoice, lines, totalPaise: 54_000 });
  const voided = ok(await push({ status: ' VOID ' }));
  expect(voided).toEqual({ ...invoice, status: 'void' });
  expect([ok(await push({ status: 'void' })), ok(await push())]).toEqual([voided, voided]);
  expect(outcome(await push({ lines }))).toBe('409 invoice_closed');
  expect(outcome(await push({ status: 'paid' }))).toBe('409 invoice_closed');
  expect(outcome(await pay(invoice))).toBe('422 not_payable');
  expect([await read(), await charges(invoice)]).toEqual([voided, []]);

  const free = ok(await push({ lines: linesAt(0) }, 'bill-2'));
  expect(free).toMatchObject({ status: 'paid', paidVia: null });
  expect([invoice, free].map(serialOf)).toEqual([serialOf(prepaid) + 1, serialOf(prepaid) + 2]);
});

test('a bad push, or one outside the reach of its key, is refused and writes nothing', async () => {
  const { owner, newOwner, path, push } = await invoiceScene();
  const invoice = ok(await push());
  const badFields = async (fields: object) => Object.keys((await push(fields)).body.fields);
  expect(await badFields({ totalPaise: 100_000 })).toEqual(['totalPaise']);
  expect(await badFields({ lines: linesAt(-1) })).toEqual(['totalPaise']);
  expect(await badFields({ lines: [...linesAt(1e9), ...linesAt(1)] })).toEqual(['totalPaise']);
  expect(await badFields({ lines: [{ desc: ' ', qty: 0, amountPaise: 1.5 }] })).toHaveLength(3);
  expect(await badFields({ lines: [] })).toEqual(['lines']);
  expect(await badFields({ lines: Array(201).fill(linesAt(1)[0]) })).toEqual(['lines']);
  expect(await badFields({ status: 'refunded' })).toEqual(['status']);

  const stranger = await newOwner();
  expect(await badFields({ userId: stranger.user.id })).toEqual(['userId']);
  expect(outcome(await push({ userId: stranger.user.id }, 'bill-2'))).toBe('403 forbidden');
  const body = { userId: owner.user.id, lines: linesAt(1) };
  expect(outcome(await server.world.push(path('bill-2'), { ...body, userId: 'x' }))).toBe('404 not_found');
  const other = await invoiceScene();
  expect(outcome(await other.desk.put(path(), body))).toBe('403 forbidden');
  expect(outcome(await other.desk.get(path()))).toBe('403 forbidden');
  expect(outcome(await other.desk.get(other.path()))).toBe('404 not_found');
  expect(outcome(await other.pay(invoice))).toBe('404 not_found');
  expect(await listOf(owner, '/invoices')).toEqual([invoice, expect.objectContaining({ clinicId: null })]);
  expect(await listOf(stranger, '/invoices')).toEqual([]);
});

test("extras are paid once in the app, the clinic hears of it, and the visit's refund leaves them", async () => {
  const { owner, visit, push, pay, read, charges, feed } = await invoiceScene();
  const extras = { sourceId: visit.id };
  const invoice = ok(await push(extras));
  ok(await server.world.api.post('/demo/payments', { next: 'failed' }));
  ok(await pay(invoice));
  expect([await read(), await feed()]).toEqual([{ ...invoice, paymentState: 'failed' }, []]);

  await Promise.all([pay(invoice), pay(invoice), pay(invoice)]);
  expect(await charges(invoice)).toMatchObject([{ status: 'failed' }, { status: 'success' }]);
  const paid = { status: 'paid', paidVia: 'app', externalId: 'bill-1' };
  expect(await feed()).toMatchObject([{ id: invoice.id, data: { ...paid, owner: { phone: owner.phone } } }]);
  expect(await (await invoiceScene()).feed()).toEqual([]);
  expect(ok(await push(extras))).toMatchObject(paid);
  expect(outcome(await push({ lines: linesAt(1) }))).toBe('409 invoice_closed');
  expect(outcome(await push({ status: 'void' }))).toBe('409 invoice_closed');

  ok(await owner.cancel(visit));
  expect(await listOf(owner, '/invoices')).toMatchObject([
    { ...paid, sourceId: visit.id, totalPaise: 50_000 },
    { status: 'refunded', sourceId: visit.id },
  ]);
});

test('a counter payment after an app payment is refused, unless it asks for the refund', async () => {
  const { push, pay, charges } = await invoiceScene();
  const invoice = ok(await push());
  ok(await pay(invoice));
  expect(outcome(await push({ status: 'paid' }))).toBe('409 already_paid');
  expect(await charges(invoice)).toMatchObject([{ refunded: false }]);

  const keepCash = { status: 'paid', refundAppPayment: true };
  ok(await push(keepCash));
  expect(ok(await push(keepCash))).toMatchObject({
    status: 'paid',
    paidVia: 'counter',
    paymentState: 'refunded',
  });
  expect(await charges(invoice)).toMatchObject([{ refunded: true }]);
});

test('an app payment after a counter payment is not charged, and one in flight is refunded', async () => {
  const { push, pay, payAcross, read, charges, feed } = await invoiceScene();
  const settled = ok(await push({ status: 'paid' }, 'bill-2'));
  expect(outcome(await pay(settled))).toBe('422 not_payable');
  expect(await charges(settled)).toEqual([]);

  const invoice = ok(await push());
  expect((await payAcross(invoice, { status: 'paid' })).status).toBe('refunded');
  expect(await charges(invoice)).toMatchObject([{ refunded: true }]);
  expect([await read(), await feed()]).toMatchObject([{ status: 'paid', paidVia: 'counter' }, []]);
});

test('a correction just before Pay is not charged unseen', async () => {
  const { owner, push, charges } = await invoiceScene();
  const invoice = ok(await push());
  ok(await push({ lines: linesAt(70_000) }));
  const payFor = (expectedTotalPaise: number) =>
    owner.post('/payments', { purpose: 'invoice', refId: invoice.id, expectedTotalPaise });

  expect(await payFor(50_000)).toMatchObject({
    status: 422,
    body: { code: 'total_changed', totalPaise: 70_000 },
  });
  expect(await charges(invoice)).toEqual([]);
  expect(ok(await payFor(70_000))).toMatchObject({ status: 'success', amountPaise: 70_000 });
});

test('a correction during a charge refunds it, and the new total can be paid', async () => {
  const { push, pay, payAcross, read, charges, feed } = await invoiceScene();
  const invoice = ok(await push());
  expect((await payAcross(invoice, { lines: linesAt(70_000) })).status).toBe('refunded');
  expect([await read(), await feed()]).toMatchObject([{ status: 'unpaid', totalPaise: 70_000 }, []]);
  ok(await pay(invoice));
  expect(await charges(invoice)).toMatchObject([
    { amountPaise: 50_000, refunded: true },
    { amountPaise: 70_000, refunded: false },
  ]);
});

test('when both payments are made at the same moment, exactly one is kept', async () => {
  const { desk, path, push, pay, charges } = await invoiceScene();
  for (let round = 0; round < 12; round++) {
    const externalId = `race-${round}`;
    const invoice = ok(await push({}, externalId));
    const atCounter = sleep(round * 2).then(() => push({ status: 'paid' }, externalId));
    const [counter] = await Promise.all([atCounter, pay(invoice)]);
    const inApp = (await charges(invoice)).filter((charge) => !charge.refunded).length;
    const { paidVia } = ok(await desk.get(path(externalId)));
    expect(['counter 200 0', 'app 409 already_paid 1']).toContain(`${paidVia} ${outcome(counter)} ${inApp}`);
  }
});

test("the PDF is the owner's alone, follows the status, and keeps the name that was billed", async () => {
  const { owner, newOwner, push, pay } = await invoiceScene();
  const invoice = ok(await push({ lines: linesAt(12_345_650) }));
  ok(await owner.patch('/me', { name: 'Asha Iyer' }));
  const download = () =>
    fetch(`${server.world.url}/api/v1/invoices/${invoice.id}/pdf`, {
      headers: { authorization: `Bearer ${owner.token}` },
    });
  const textOf = async (reply: Response) =>
    (await pdfPages(new Uint8Array(await reply.arrayBuffer()))).join();

  const reply = await download();
  expect(reply.headers.get('content-type')).toBe('application/pdf');
  expect(reply.headers.get('content-disposition')).toMatch(
    /^attachment; filename="invoice-2026-27-\d{6}\.pdf"$/,
  );
  expect(await textOf(reply)).toMatch(/^Sample Pet Clinics.* Asha Rao Unpaid .* Total ₹1,23,456\.50 /);
  ok(await pay(invoice));
  expect(await textOf(await download())).toContain('Asha Rao Paid in the app');
  expect(outcome(await (await newOwner()).get(`/invoices/${invoice.id}/pdf`))).toBe('404 not_found');
});

test('invoices outlive an account without its name or phone, and the clinic can still settle them', async () => {
  const { owner, push, pay, feed } = await invoiceScene();
  const invoice = ok(await push());
  ok(await pay(ok(await push({}, 'bill-2'))));
  ok(await owner.delete('/me'));

  const settled = ok(await push({ status: 'paid' }));
  expect(settled).toEqual({ ...invoice, billedTo: null, status: 'paid', paidVia: 'counter' });
  const changes = await feed();
  expect(changes).toMatchObject([{ data: { owner: { name: null, phone: null } } }]);
  expect(JSON.stringify(changes)).not.toContain('Asha');
  expect(outcome(await push({}, 'bill-3'))).toBe('404 not_found');
});

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { bookingScene, listOf } from '../../testing/booking-scene';
import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();

test('a paid visit has one invoice, which only its owner can read, and the list comes in pages', async () => {
  const { owner, newOwner } = await bookingScene(server.world, [
    ['10:00', 1],
    ['11:00', 1],
  ]);
  const [first, second] = [await owner.bookPaid('10:00'), await owner.bookPaid('11:00')];
  const page = ok(await owner.get('/invoices?limit=1'));
  const [invoice] = page.items;
  expect(invoice).toEqual({
    id: expect.any(String),
    number: expect.stringMatching(/^2026-27\/\d{6}$/),
    userId: owner.user.id,
    sourceType: 'visit',
    sourceId: second.id,
    lines: [{ desc: expect.stringContaining(second.reference), qty: 1, amountPaise: 100_000 }],
    totalPaise: 100_000,
    status: 'paid',
    issuedAt: new Date(TEST_NOW).toISOString(),
    billedTo: null,
    clinicId: null,
    clinicName: null,
    externalId: null,
    paidVia: 'app',
    paymentState: 'none',
    pdfKey: null,
  });
  expect(ok(await owner.get(`/invoices/${invoice.id}`))).toEqual(invoice);
  expect(ok(await owner.get(`/invoices?cursor=${page.nextCursor}`))).toMatchObject({
    items: [{ sourceId: first.id }],
    nextCursor: null,
  });

  const stranger = await newOwner();
  expect(outcome(await stranger.get(`/invoices/${invoice.id}`))).toBe('404 not_found');
  expect(await listOf(stranger, '/invoices')).toEqual([]);
});

test('numbers have no gaps under failures and races, and start again on 1 April in India', async () => {
  const { world, db } = server;
  await world.setNow('2030-03-31T23:59:59+05:30');
  const { owner, newOwner, clinic } = await bookingScene(world, []);
  ok(await world.slots(clinic.id, '2030-04-02', [['10:00', 20]]));
  const fields = { start: at('2030-04-02', '10:00') };
  const numberFor = async (payer: typeof owner) => {
    await payer.bookPaid('10:00', fields);
    return (await listOf(payer, '/invoices'))[0].number;
  };

  ok(await world.api.post('/demo/payments', { next: 'failed' }));
  const declined = await newOwner();
  expect((await declined.bookPaid('10:00', fields)).paymentState).toBe('failed');
  const rolledBack = db.transaction().execute(async (trx) => {
    await sql`select next_invoice_number('2030-03-01')`.execute(trx);
    throw new Error('Crashed');
  });
  await expect(rolledBack).rejects.toThrow('Crashed');

  const payers = await Promise.all(Array.from({ length: 9 }, newOwner));
  const numbers = await Promise.all(payers.map(numberFor));
  expect(numbers.sort()).toEqual(payers.map((_, index) => `2029-30/00000${index + 1}`));
  await world.setNow(at('2030-04-01', '00:00'));
  expect(await numberFor(owner)).toBe('2030-31/000001');
});

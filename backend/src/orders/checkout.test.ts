import { expect, test, vi } from 'vitest';

import { listOf } from '../../testing/booking-scene';
import { HOME, shopScene } from '../../testing/shop-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();
const today = (clock: string) => at('2027-03-01', clock);
const setClock = (clock: string) => server.world.setNow(today(clock));
const paymentsOf = async (buyer) => (await listOf(buyer, '/payments')).map((payment) => payment.status);

async function join(buyer, discounts) {
  const plan = { name: 'Test Plan', durationDays: 30, pricePaise: 100, discounts };
  ok(await server.world.push(`/plans/${buyer.user.id}`, plan));
  ok(await buyer.post('/memberships', { planId: buyer.user.id, receipt: `demo:${buyer.user.id}` }));
}

test('a failed payment leaves the order pending; Retry places it, with its promise and invoice', async () => {
  const { buyer, product, sellable } = await shopScene(server.world);
  await setClock('20:55');
  const order = ok(await buyer.order());
  expect(order).toMatchObject({
    status: 'pending_payment',
    lines: [{ sku: product.sku, qty: 1, unitPaise: 45_000 }],
    deliveryPaise: 4900,
    totalPaise: 49_900,
    promisedBy: today('22:55'),
  });

  await setClock('21:00');
  ok(await server.world.api.post('/demo/payments', { next: 'failed' }));
  expect(ok(await buyer.pay(order)).status).toBe('failed');
  expect(await buyer.read(order)).toMatchObject({ status: 'pending_payment', holdUntil: today('21:05') });

  await Promise.all([buyer.pay(order), buyer.pay(order)]);
  expect(await paymentsOf(buyer)).toEqual(['success', 'failed']);
  expect(await buyer.read(order)).toMatchObject({ status: 'placed', promisedBy: at('2027-03-02', '10:00') });
  expect(await listOf(buyer, '/invoices')).toMatchObject([
    { sourceId: order.id, status: 'paid', totalPaise: 49_900 },
  ]);
  await setClock('23:00');
  expect(await sellable()).toBe(9);
});

test('discounts are floored per line, for food and medicine alone, after the free-delivery test', async () => {
  const { world } = server;
  const { buyer } = await shopScene(world);
  await join(buyer, { food: 15, medicine: 100 });
  const [food, medicine, treat] = [
    await world.product({}, { pricePaise: 3333 }),
    await world.product({ category: 'medicine' }, { pricePaise: 30_000 }),
    await world.product({ category: 'treats' }, { pricePaise: 9901 }),
  ];
  const lines = [food, medicine, food, treat, food].map(({ sku }) => ({ sku, qty: 1 }));
  const totals = { subtotalPaise: 49_900, discountPaise: 31_499, deliveryPaise: 0, totalPaise: 18_401 };
  expect(ok(await buyer.post('/orders/quote', { lines }))).toMatchObject(totals);
  const order = ok(await buyer.order(1, { lines }));
  expect(order).toMatchObject({
    ...totals,
    lines: [1499, 30_000, 0].map((discountPaise) => ({ discountPaise })),
  });

  const free = ok(await buyer.order(1, { lines: [{ sku: medicine.sku, qty: 2 }] }));
  expect(free).toMatchObject({ status: 'placed', totalPaise: 0, paymentState: 'none' });
});

test('a refused order says why, and holds nothing', async () => {
  const { world } = server;
  const { buyer, newBuyer, product, sellable } = await shopScene(world, 3);
  const [retired, plenty] = [await world.product({ retired: true }), await world.product({}, { stock: 50 })];
  const far = ok(await buyer.post('/addresses', { ...HOME, pincode: '799001' }));
  const linesOf = (...pairs) => ({ lines: pairs.map(([sku, qty]) => ({ sku, qty })) });
  const refusals = [
    [{ addressId: far.id }, '422 pincode_not_served'],
    [{ addressId: (await newBuyer()).address.id }, '404 not_found'],
    [linesOf(), '422 invalid'],
    [linesOf([plenty.sku, 0]), '422 invalid'],
    [linesOf([plenty.sku, 6], [plenty.sku, 5]), '422 invalid'],
    [linesOf(...Array.from({ length: 51 }, (_, index) => [`sku-${index}`, 1])), '422 invalid'],
    [linesOf([product.sku, 2], [product.sku, 2]), '422 out_of_stock'],
  ] as const;
  for (const [fields, refusal] of refusals) {
    expect(outcome(await buyer.post('/orders/quote', buyer.request(1, fields)))).toBe(refusal);
    expect(outcome(await buyer.order(1, fields))).toBe(refusal);
  }

  const short = await buyer.order(
    1,
    linesOf([plenty.sku, 10], [product.sku, 4], [retired.sku, 1], ['gone', 1]),
  );
  expect(Object.fromEntries(short.body.lines.map((line) => [line.sku, line.available]))).toEqual({
    [product.sku]: 3,
    [retired.sku]: 0,
    gone: 0,
  });
  expect((await buyer.order(1, { expectedTotalPaise: 45_000 })).body).toMatchObject({
    code: 'total_changed',
    totalPaise: 49_900,
  });
  expect(await listOf(buyer, '/orders')).toEqual([]);
  expect(await sellable()).toBe(3);
});

test('a repeated request makes one order, which keeps its names, price and address', async () => {
  const { buyer, newBuyer, product } = await shopScene(server.world, 1);
  const send = () => buyer.post('/orders', buyer.request(), { 'idempotency-key': 'once' });
  const [order, repeat] = (await Promise.all([send(), send()])).map(ok);
  expect(repeat).toEqual(order);

  const variants = [{ ...product.variants[0], label: '2 kg', pricePaise: 99_900 }];
  ok(await server.world.push(`/products/${product.id}`, { ...product, name: 'Renamed', variants }));
  ok(await buyer.delete(`/addresses/${buyer.address.id}`));
  expect(await listOf(buyer, '/orders')).toEqual([order]);

  const stranger = await newBuyer();
  for (const reply of [stranger.get(`/orders/${order.id}`), stranger.pay(order), stranger.cancel(order)]) {
    expect(outcome(await reply)).toBe('404 not_found');
  }
  expect(ok(await buyer.pay(order)).amountPaise).toBe(49_900);
});

test('a hold frees its stock at 10 minutes, and a late payment is checked as a new order is', async () => {
  const { buyer, newBuyer, product, sellable } = await shopScene(server.world, 2);
  const order = ok(await buyer.order(2));
  await server.world.setNow('2027-03-01T08:09:59.999+05:30');
  expect(await sellable()).toBe(0);
  await setClock('08:10');
  expect(await buyer.read(order)).toMatchObject({ status: 'cancelled', cancelReason: 'hold_expired' });

  const rival = await newBuyer();
  const taken = ok(await rival.order(1));
  expect((await buyer.pay(order)).body).toMatchObject({
    code: 'out_of_stock',
    lines: [{ sku: product.sku, available: 1 }],
  });
  ok(await rival.cancel(taken));
  expect(outcome(await rival.pay(taken))).toBe('422 not_payable');
  ok(await server.world.push('/pincodes/Bengaluru', { pincodes: [] }));
  expect(outcome(await buyer.pay(order))).toBe('422 pincode_not_served');
  expect(await paymentsOf(buyer)).toEqual([]);

  ok(await server.world.push('/pincodes/Bengaluru', { pincodes: [HOME.pincode] }));
  expect(ok(await buyer.pay(order)).status).toBe('success');
  expect(await buyer.read(order)).toMatchObject({ status: 'placed', cancelReason: null });
  expect(await sellable()).toBe(0);
});

test('a charge is refunded when its stock goes while it is in flight', async () => {
  const { buyer, newBuyer } = await shopScene(server.world, 1);
  const [order, rival] = [ok(await buyer.order()), await newBuyer()];
  await setClock('08:10');
  ok(await server.world.api.post('/demo/payments', { next: 'success', delayMs: 2000 }));
  const paying = buyer.pay(order);
  await vi.waitUntil(async () => (await paymentsOf(buyer)).length > 0, { timeout: 10_000 });
  ok(await rival.order());

  expect(ok(await paying).status).toBe('refunded');
  expect(await buyer.read(order)).toMatchObject({ status: 'cancelled', paymentState: 'refunded' });
  expect(await listOf(buyer, '/invoices')).toEqual([]);
});

test('when a push leaves too few units for the live holds, the first to pay gets them', async () => {
  const { buyer, newBuyer, pushStock, sellable } = await shopScene(server.world, 2);
  const other = await newBuyer();
  const [first, second] = [ok(await buyer.order()), ok(await other.order())];
  await pushStock(1);
  expect(await sellable()).toBe(0);
  expect(ok(await other.pay(second)).status).toBe('success');
  expect(outcome(await buyer.pay(first))).toBe('422 out_of_stock');
  expect(await paymentsOf(buyer)).toEqual([]);
});

test('a server whose clock lags cannot place a lapsed hold beside its replacement', async () => {
  const { buyer, newBuyer } = await shopScene(server.world, 1);
  const [lapsed, rival] = [ok(await buyer.order()), await newBuyer()];
  await setClock('08:10');
  const replacement = ok(await rival.order());

  await setClock('08:09');
  expect(outcome(await buyer.pay(lapsed))).toBe('422 out_of_stock');
  expect(ok(await rival.pay(replacement)).status).toBe('success');
  expect(outcome(await buyer.pay(lapsed))).toBe('422 out_of_stock');
  expect(await paymentsOf(buyer)).toEqual([]);
});

test('without a payment gateway no order is made', async () => {
  const { buyer } = await shopScene(server.world);
  const { providers } = server.backend;
  server.backend.providers = { codeSender: providers.codeSender };
  const reply = await buyer.order().finally(() => (server.backend.providers = providers));
  expect(outcome(reply)).toBe('422 online_payment_unavailable');
  expect(await listOf(buyer, '/orders')).toEqual([]);
});

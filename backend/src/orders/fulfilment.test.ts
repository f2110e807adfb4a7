import { expect, test } from 'vitest';

import { listOf } from '../../testing/booking-scene';
import { HOME, shopScene } from '../../testing/shop-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();
const feedOf = async (key, { id }) => (await listOf(key, '/changes')).filter((change) => change.id === id);

test('the shop hears of a paid order and moves it forward; packing takes its units off the shelf', async () => {
  const { world } = server;
  const { buyer, shop, mark, pushStock, sellable } = await shopScene(world, 5);
  const order = ok(await buyer.order(2));
  expect(await feedOf(shop, order)).toEqual([]);
  for (const status of ['placed', 'packed'])
    expect(outcome(await mark(order, status))).toBe('422 wrong_status');
  ok(await buyer.pay(order));

  await pushStock(5);
  expect(await sellable()).toBe(3);
  const clinicKey = await world.key((await world.clinic()).id);
  expect(outcome(await clinicKey.post(`/orders/${order.id}/status`, { status: 'packed' }))).toBe(
    '403 forbidden',
  );
  await world.setNow(at('2027-03-01', '08:30'));
  for (const status of ['packed', 'packed']) ok(await mark(order, status));
  expect(await sellable()).toBe(3);
  await pushStock(4);
  expect(await sellable()).toBe(4);

  expect(outcome(await buyer.cancel(order))).toBe('422 too_late');
  expect(outcome(await mark(order, 'placed'))).toBe('422 wrong_status');
  for (const status of ['out_for_delivery', 'delivered']) ok(await mark(order, status));
  expect(outcome(await mark(order, 'cancelled'))).toBe('422 wrong_status');
  expect(await sellable()).toBe(4);

  const steps = ['placed', 'packed', 'out_for_delivery', 'delivered'];
  const { history, paymentState } = await buyer.read(order);
  expect(paymentState).toBe('paid');
  expect(history.map((step) => step.status)).toEqual(['pending_payment', ...steps]);
  expect(Date.parse(history[2].at)).toBe(Date.parse(at('2027-03-01', '08:30')));
  expect(await feedOf(shop, order)).toMatchObject(
    steps.map((status) => ({
      type: 'order',
      data: { status, lines: order.lines, address: HOME, owner: { phone: buyer.phone } },
    })),
  );
  expect(await feedOf(clinicKey, order)).toEqual([]);
});

test('cancelling refunds once and restocks, whether the owner or the shop does it', async () => {
  const { buyer, mark, sellable } = await shopScene(server.world, 6);
  const [own, packed, delivered] = [
    await buyer.orderPaid(1),
    await buyer.orderPaid(2),
    await buyer.orderPaid(3),
  ];
  ok(await mark(packed, 'packed'));
  ok(await mark(delivered, 'delivered'));
  expect(await sellable()).toBe(0);

  const refunded = { status: 'cancelled', paymentState: 'refunded' };
  for (let tries = 0; tries < 2; tries++) {
    expect(ok(await buyer.cancel(own))).toMatchObject({ ...refunded, cancelledBy: 'owner' });
    expect(ok(await mark(packed, 'cancelled', 'Bag torn'))).toMatchObject({
      ...refunded,
      cancelReason: 'Bag torn',
    });
  }
  expect(outcome(await mark(own, 'packed'))).toBe('422 wrong_status');
  expect(await sellable()).toBe(3);
  expect((await listOf(buyer, '/invoices')).map((invoice) => invoice.status)).toEqual([
    'paid',
    'refunded',
    'refunded',
  ]);
});

test('deleting an account waits for a packed order, then refunds the rest and erases every address', async () => {
  const { buyer, shop, mark, sellable } = await shopScene(server.world, 3);
  const [packed, placed] = [await buyer.orderPaid(), await buyer.orderPaid()];
  ok(await buyer.order());
  ok(await mark(packed, 'packed'));
  expect((await buyer.delete('/me')).body).toMatchObject({
    code: 'too_late',
    message: expect.stringContaining('10:00'),
  });
  expect(await buyer.read(placed)).toEqual(placed);
  expect(await listOf(buyer, '/addresses')).toHaveLength(1);

  ok(await mark(packed, 'delivered'));
  ok(await buyer.delete('/me'));
  expect(await sellable()).toBe(2);
  expect((await feedOf(shop, placed)).at(-1).data).toMatchObject({
    status: 'cancelled',
    paymentState: 'refunded',
  });
  const kept = JSON.stringify([
    await feedOf(shop, packed),
    await server.db.selectFrom('changes').selectAll().execute(),
    await server.db.selectFrom('orders').selectAll().where('userId', '=', buyer.user.id).execute(),
    await server.db.selectFrom('addresses').selectAll().where('userId', '=', buyer.user.id).execute(),
  ]);
  for (const detail of [HOME.line1, buyer.phone]) expect(kept).not.toContain(detail);
});

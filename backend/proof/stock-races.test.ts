import { expect, test } from 'vitest';

import { asBuyer, HOME } from '../testing/shop-scene';
import { ok } from '../testing/world';
import { TIMEOUT } from './testing/effort';
import { type Fleet, query, startFleet, useCluster } from './testing/fleet';
import { outcomeOf, signUpOwners, tally } from './testing/scene';

const cluster = useCluster();

/** Widens the moment between an order's checks and its commit. */
const slowCommits = (fleet: Fleet, seconds: number) =>
  query(
    fleet,
    `create or replace function linger() returns trigger language plpgsql as $$
       begin perform pg_sleep(${seconds}); return null; end $$;
     drop trigger if exists linger on orders;
     create constraint trigger linger after insert on orders initially deferred for each row execute function linger()`,
  );

test('100 buyers race on two servers for the last units', TIMEOUT, async () => {
  const fleet = await startFleet(2, await cluster.createDatabase());
  const world = fleet.world();
  ok(await world.push('/pincodes/Bengaluru', { pincodes: [HOME.pincode] }));
  const owners = await signUpOwners(fleet, 100);
  const buyers = await Promise.all(owners.map(({ token }, turn) => asBuyer(fleet.client(turn, token), '')));

  /** Everyone wants one of each of three products, half of them in the opposite order, and pays if they can. */
  async function race(
    stock: number,
    afterPaying?: (order, turn: number, skus: string[]) => Promise<unknown>,
  ) {
    const products = await Promise.all([1, 2, 3].map(() => world.product({}, { stock })));
    const skus = products.map(({ sku }) => sku);
    const lines = skus.map((sku) => ({ sku, qty: 1 }));
    const outcomes = await Promise.all(
      buyers.map(async (buyer, turn) => {
        const reply = await buyer.order(1, { lines: turn % 4 < 2 ? lines : [...lines].reverse() });
        if (reply.status === 201 && afterPaying) {
          expect(ok(await buyer.pay(reply.body)).status).toBe('success');
          await afterPaying(reply.body, turn, skus);
        }
        return outcomeOf(reply);
      }),
    );
    const stored = await query(fleet, 'select id, status from orders where lines @> $1', [
      JSON.stringify([lines[0]]),
    ]);
    return { outcomes: tally(outcomes), stored, statuses: tally(stored.map(({ status }) => status)) };
  }

  // With enough for all, orders, payments, packing, cancelling and stock pushes cross without a deadlock.
  const shop = await world.key();
  const busy = await race(100, async ({ id }, turn, skus) => {
    ok(await shop.post(`/orders/${id}/status`, { status: 'packed' }));
    if (turn % 2) ok(await shop.post(`/orders/${id}/status`, { status: 'cancelled' }));
    else ok(await shop.put('/stock', { items: [...skus].reverse().map((sku) => ({ sku, stock: 200 })) }));
  });
  expect(busy.statuses).toEqual({ packed: 50, cancelled: 50 });

  await slowCommits(fleet, 0.5);
  const last = await race(3, async () => {});
  expect(last.outcomes).toEqual({ '201': 3, '422 out_of_stock': 97 });
  expect(last.statuses).toEqual({ placed: 3 });

  // Direct SQL cannot sell a fourth, whether by a new order or by a bigger line.
  const copyAs = (status: string) =>
    `insert into orders select (jsonb_populate_record(orders, '{"id": "copy", "status": "${status}"}')).* from orders where id = $1`;
  for (const write of [
    copyAs('placed'),
    copyAs('packed'),
    `update orders set lines = jsonb_set(lines, '{0,qty}', '2') where id = $1`,
  ]) {
    await expect(query(fleet, write, [last.stored[0].id])).rejects.toThrow('sold out');
  }

  // The control: the same race oversells once the lock is off.
  await query(
    fleet,
    'create or replace function lock_stock(lines jsonb) returns void language plpgsql as $$ begin end $$',
  );
  await slowCommits(fleet, 2);
  expect((await race(3)).stored.length).toBeGreaterThan(3);
});

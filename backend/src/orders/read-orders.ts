import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Order } from '@pet-clinic/contracts/orders';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { pageById } from '../common/paging';
import { notFound } from '../common/refusal';
import { EXPIRED_HOLD, hasRunOut } from '../payments';

export type StoredOrder = Omit<Order, 'canCancel'>;

export function presentOrder(order: StoredOrder, now: Date): Order {
  const { status, holdUntil, history } = order;
  if (!holdUntil || !hasRunOut(holdUntil, now)) {
    return { ...order, canCancel: status === 'pending_payment' || status === 'placed' };
  }
  return {
    ...order,
    ...EXPIRED_HOLD,
    canCancel: false,
    history: [...history, { status: 'cancelled', at: holdUntil }],
  };
}

export function ordersOf(
  { db }: Snapshot,
  userId: string,
): SelectQueryBuilder<Tables, 'orders', StoredOrder> {
  return db
    .selectFrom('orders')
    .selectAll()
    .select(sql<Order['paymentState']>`payment_state('order', id)`.as('paymentState'))
    .where('userId', '=', userId);
}

export async function requireOrder(snapshot: Snapshot, userId: string, id: string): Promise<Order> {
  const order = await ordersOf(snapshot, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('order'));
  return presentOrder(order, snapshot.now);
}

export async function listOrders(
  snapshot: Snapshot,
  userId: string,
  query: PageQuery,
): Promise<Paged<Order>> {
  const page = await pageById(ordersOf(snapshot, userId), query, 'newest first');
  return { ...page, items: page.items.map((order) => presentOrder(order, snapshot.now)) };
}

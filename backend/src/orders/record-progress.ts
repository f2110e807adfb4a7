import { type Order, ORDER_STAGES, type OrderProgress } from '@pet-clinic/contracts/orders';

import { cancelAndRefundOrder } from './cancel-order';
import { requireOrder } from './read-orders';
import { updateOrder } from './update-order';
import { type Backend, snapshotOf } from '../common/backend';
import { notFound, Refusal } from '../common/refusal';
import { withOwnerLock } from '../common/unit-of-work';

/** Steps may be skipped. Only a payment places an order, and a delivered one is final. */
function canBecome(from: Order['status'], to: Order['status']): boolean {
  if (from === 'pending_payment') return to === 'cancelled';
  return from !== 'delivered' && ORDER_STAGES.indexOf(to) > ORDER_STAGES.indexOf(from);
}

export async function recordProgress(
  backend: Backend,
  id: string,
  { status, reason }: OrderProgress,
): Promise<Order> {
  const { userId } = await backend.db
    .selectFrom('orders')
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('order'));

  await withOwnerLock(backend, userId, async (unit) => {
    const order = await requireOrder(unit, userId, id);
    const current = order.holdUntil ? 'pending_payment' : order.status;
    if (current === status) return;
    if (!canBecome(current, status)) {
      throw new Refusal(422, 'wrong_status', `An order that is ${order.status} cannot become ${status}.`);
    }
    if (status === 'cancelled') return cancelAndRefundOrder(unit, order, 'clinic', reason || null);
    await updateOrder(unit, id, { status });
  });
  return requireOrder(snapshotOf(backend), userId, id);
}

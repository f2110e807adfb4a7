import type { Order } from '@pet-clinic/contracts/orders';

import { requireOrder, type StoredOrder } from './read-orders';
import { updateOrder } from './update-order';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';
import { refundItem } from '../payments';

export async function cancelAndRefundOrder(
  unit: UnitOfWork,
  { id, userId }: StoredOrder,
  cancelledBy: Order['cancelledBy'],
  cancelReason: string | null,
): Promise<void> {
  await updateOrder(unit, id, { status: 'cancelled', cancelledBy, cancelReason });
  await refundItem(unit, { userId, purpose: 'order', refId: id });
}

export async function cancelOwnOrder(unit: UnitOfWork, userId: string, id: string): Promise<void> {
  const order = await requireOrder(unit, userId, id);
  // A hold that has run out can still be paid for until it is dropped.
  if (order.canCancel || order.holdUntil) {
    return cancelAndRefundOrder(unit, order, 'owner', order.cancelReason ?? 'owner_cancelled');
  }
  if (order.status !== 'cancelled') {
    throw new Refusal(422, 'too_late', 'An order cannot be cancelled once it has been packed.');
  }
}

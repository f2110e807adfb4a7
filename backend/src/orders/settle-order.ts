import { deliveryPromise } from '@pet-clinic/contracts/delivery';

import { requireOrder } from './read-orders';
import { lockStock, requireStock } from './stock';
import { updateOrder } from './update-order';
import { requireServed } from '../delivery';
import { notPayable, type Payable } from '../payments';

/** A hold that has run out can still be paid for, if a new order for the same things would be taken. */
export const settleOrder: Payable = async (unit, userId, id) => {
  const order = await requireOrder(unit, userId, id);
  const { holdUntil, address, lines, discountPaise, deliveryPaise, totalPaise } = order;
  if (!holdUntil || !address) throw notPayable('This order is not waiting for payment.');
  if (order.cancelReason === 'hold_expired') await requireServed(unit, address.pincode);

  await lockStock(unit, lines);
  await requireStock(unit, lines, holdUntil);
  await updateOrder(unit, id, { status: 'placed', promisedBy: deliveryPromise(unit.now) });
  return {
    lines: lines.map(({ name, label, qty, unitPaise }) => ({
      desc: `${name}, ${label}`,
      qty,
      amountPaise: unitPaise * qty,
    })),
    discountPaise,
    deliveryPaise,
    totalPaise,
  };
};

import { rupeeText } from '@pet-clinic/contracts/money';
import type { NewOrder, Order } from '@pet-clinic/contracts/orders';
import { sql } from 'kysely';

import { priceLines } from './quote-order';
import { requireOrder } from './read-orders';
import { lockStock } from './stock';
import { newId } from '../common/ids';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';
import { requireAddress, requireServed } from '../delivery';

export async function placeOrder(unit: UnitOfWork, userId: string, wanted: NewOrder): Promise<Order> {
  const address = await requireAddress(unit, userId, wanted.addressId);
  await requireServed(unit, address.pincode);
  await lockStock(unit, wanted.lines);
  const { lines, ...quote } = await priceLines(unit, userId, wanted.lines);

  const { totalPaise } = quote;
  if ((wanted.expectedTotalPaise ?? totalPaise) !== totalPaise) {
    const message = `Your total has changed to ${rupeeText(totalPaise)}. Check it before you pay.`;
    throw new Refusal(422, 'total_changed', message, { totalPaise });
  }

  const id = newId();
  await unit.db
    .insertInto('orders')
    .values({
      ...quote,
      id,
      userId,
      addressId: address.id,
      address: JSON.stringify(address),
      lines: JSON.stringify(lines.map((line) => ({ ...line, available: undefined }))),
      status: totalPaise > 0 ? 'pending_payment' : 'placed',
      holdUntil: totalPaise > 0 ? sql`${unit.now}::timestamptz + hold_length()` : null,
      createdAt: unit.now,
      changedAt: unit.now,
    })
    .execute();
  return requireOrder(unit, userId, id);
}

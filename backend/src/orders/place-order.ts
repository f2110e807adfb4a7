import type { NewOrder, Order } from '@pet-clinic/contracts/orders';
import { sql } from 'kysely';

import { priceLines } from './quote-order';
import { requireOrder } from './read-orders';
import { lockStock } from './stock';
import { newId } from '../common/ids';
import type { UnitOfWork } from '../common/unit-of-work';
import { requireAddress, requireServed } from '../delivery';
import { requireExpectedTotal } from '../payments';

export async function placeOrder(unit: UnitOfWork, userId: string, wanted: NewOrder): Promise<Order> {
  const address = await requireAddress(unit, userId, wanted.addressId);
  await requireServed(unit, address.pincode);
  await lockStock(unit, wanted.lines);
  const { lines, ...quote } = await priceLines(unit, userId, wanted.lines);

  const { totalPaise } = quote;
  requireExpectedTotal(totalPaise, wanted.expectedTotalPaise);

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

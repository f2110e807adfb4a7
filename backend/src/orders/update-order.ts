import type { Updateable } from 'kysely';

import type { Tables } from '../common/database/tables';
import type { UnitOfWork } from '../common/unit-of-work';

/** Any change ends the hold. Triggers move the stock, add to the history and tell the shop. */
export async function updateOrder(
  { db, now }: UnitOfWork,
  id: string,
  change: Updateable<Tables['orders']>,
): Promise<void> {
  await db
    .updateTable('orders')
    .set({ ...change, holdUntil: null, changedAt: now })
    .where('id', '=', id)
    .execute();
}

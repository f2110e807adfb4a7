import { orderSchema } from '@pet-clinic/contracts/orders';
import { sql } from 'kysely';

import { type ChangeReader, feedOwner } from '../clinic-system';
import { presentOrder, type StoredOrder } from './read-orders';

type Row = StoredOrder & { changeId: number; owner: unknown };

/** The order as it was after each change, with its owner as they are now. */
export const readOrderChanges: ChangeReader = async ({ db, now }, changeIds) => {
  const { rows } = await sql<Row>`
    select changes.id as change_id, past.*, payment_state('order', past.id) as payment_state,
      ${feedOwner} as owner
    from changes, orders, jsonb_populate_record(orders, changes.snapshot) past, users
    where changes.id = any (${changeIds}) and orders.id = changes.resource_id and users.id = orders.user_id`.execute(
    db,
  );
  return new Map(
    rows.map((row) => [row.changeId, { ...orderSchema.parse(presentOrder(row, now)), owner: row.owner }]),
  );
};

import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Payment } from '@pet-clinic/contracts/payments';

import type { Snapshot } from '../common/backend';
import type { Database } from '../common/database/tables';
import { idPositionSchema, readCursor, toPage } from '../common/paging';

export function readPayment(db: Database, id: string): Promise<Payment> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function listPayments(
  { db }: Snapshot,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Paged<Payment>> {
  const [beforeId] = readCursor(cursor, idPositionSchema) ?? ['~'];
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(payments, limit, (payment) => [payment.id]);
}

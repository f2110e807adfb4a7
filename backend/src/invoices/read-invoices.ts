import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Invoice } from '@pet-clinic/contracts/invoices';

import type { Snapshot } from '../common/backend';
import { idPositionSchema, readCursor, toPage } from '../common/paging';
import { notFound } from '../common/refusal';

export function requireInvoice({ db }: Snapshot, userId: string, id: string): Promise<Invoice> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where((invoice) => invoice.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('invoice'));
}

export async function listInvoices(
  { db }: Snapshot,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Paged<Invoice>> {
  const [beforeId] = readCursor(cursor, idPositionSchema) ?? ['~'];
  const invoices = await db
    .selectFrom('invoices')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(invoices, limit, (invoice) => [invoice.id]);
}

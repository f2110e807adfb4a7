import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Invoice } from '@pet-clinic/contracts/invoices';

import type { Snapshot } from '../common/backend';
import { pageById } from '../common/paging';
import { notFound } from '../common/refusal';

export function requireInvoice({ db }: Snapshot, userId: string, id: string): Promise<Invoice> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where((invoice) => invoice.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('invoice'));
}

export function listInvoices({ db }: Snapshot, userId: string, page: PageQuery): Promise<Paged<Invoice>> {
  return pageById(db.selectFrom('invoices').selectAll().where('userId', '=', userId), page, 'newest first');
}

import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Invoice } from '@pet-clinic/contracts/invoices';
import type { PaymentState } from '@pet-clinic/contracts/payments';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { pageById } from '../common/paging';
import { notFound } from '../common/refusal';

export interface ClinicInvoiceKey {
  clinicId: string;
  externalId: string;
}

function invoicesWith(
  { db }: Snapshot,
  fields: { userId: string; id?: string } | ClinicInvoiceKey,
): SelectQueryBuilder<Tables, 'invoices', Invoice> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .select(sql<PaymentState>`payment_state('invoice', id)`.as('paymentState'))
    .where((invoice) => invoice.and(fields));
}

export const requireInvoice = (snapshot: Snapshot, userId: string, id: string): Promise<Invoice> =>
  invoicesWith(snapshot, { userId, id }).executeTakeFirstOrThrow(() => notFound('invoice'));

export const listInvoices = (snapshot: Snapshot, userId: string, page: PageQuery): Promise<Paged<Invoice>> =>
  pageById(invoicesWith(snapshot, { userId }), page, 'newest first');

export const findClinicInvoice = (snapshot: Snapshot, key: ClinicInvoiceKey): Promise<Invoice | undefined> =>
  invoicesWith(snapshot, key).executeTakeFirst();

export const requireClinicInvoice = (snapshot: Snapshot, key: ClinicInvoiceKey): Promise<Invoice> =>
  invoicesWith(snapshot, key).executeTakeFirstOrThrow(() => notFound('invoice'));

import { idParamsSchema, pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';
import { invoiceSchema } from '@pet-clinic/contracts/invoices';

import { listInvoices, requireInvoice } from './read-invoices';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';

export const ownerRoutes: Routes = (api, backend) => {
  api.get(
    '/invoices',
    {
      schema: {
        summary: 'List invoices, latest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(invoiceSchema) },
      },
    },
    ({ userId, query }) => listInvoices(snapshotOf(backend), userId, query),
  );

  api.get(
    '/invoices/:id',
    { schema: { summary: 'Read an invoice', params: idParamsSchema, response: { 200: invoiceSchema } } },
    ({ userId, params }) => requireInvoice(snapshotOf(backend), userId, params.id),
  );
};

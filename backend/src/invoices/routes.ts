import { externalIdParamsSchema } from '@pet-clinic/contracts/clinic-system';
import { idParamsSchema, pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';
import { invoicePushSchema, invoiceSchema } from '@pet-clinic/contracts/invoices';

import { requireClinic } from '../clinic-system';
import { putClinicInvoice } from './put-clinic-invoice';
import { listInvoices, requireClinicInvoice, requireInvoice } from './read-invoices';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';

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

  api.get(
    '/invoices/:id/pdf',
    { schema: { summary: 'Download an invoice as a PDF', params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      const invoice = await requireInvoice(snapshotOf(backend), userId, params.id);
      // The PDF library and its fonts stay out of memory until someone needs them.
      const { drawInvoice } = await import('./pdf/draw-invoice');
      const pdf = await drawInvoice(invoice, backend.seller);
      return reply
        .type('application/pdf')
        .header(
          'content-disposition',
          `attachment; filename="invoice-${invoice.number.replace(/\D/g, '-')}.pdf"`,
        )
        .send(pdf);
    },
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.put(
    '/clinics/:id/invoices/:externalId',
    {
      schema: {
        summary: 'Issue an invoice, or correct, void or mark paid one that is unpaid',
        description: 'It holds only what was not prepaid in the app. 409: already_paid, invoice_closed.',
        params: externalIdParamsSchema,
        body: invoicePushSchema,
        response: { 200: invoiceSchema },
      },
    },
    ({ reach, params: { id, externalId }, body }) =>
      transact(backend, (unit) => putClinicInvoice(unit, reach, { clinicId: id, externalId }, body)),
  );

  api.get(
    '/clinics/:id/invoices/:externalId',
    {
      schema: {
        summary: "Read a clinic's invoice, and whether it is paid",
        params: externalIdParamsSchema,
        response: { 200: invoiceSchema },
      },
    },
    async ({ reach, params: { id, externalId } }) => {
      const snapshot = snapshotOf(backend);
      await requireClinic(snapshot, reach, id);
      return requireClinicInvoice(snapshot, { clinicId: id, externalId });
    },
  );
};

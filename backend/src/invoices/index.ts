import { readInvoiceChanges } from './invoice-changes';
import { settleInvoice } from './pay-invoice';
import { reactions } from './reactions';
import { clinicRoutes, ownerRoutes } from './routes';
import type { Subject } from '../common/subject';

export { issueInvoice } from './issue-invoice';

export const invoices: Subject = {
  name: 'Invoices',
  ownerRoutes,
  clinicRoutes,
  reactions,
  payables: { invoice: settleInvoice },
  changeReaders: { invoice: readInvoiceChanges },
};

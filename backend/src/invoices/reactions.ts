import type { Invoice } from '@pet-clinic/contracts/invoices';
import type { PaymentPurpose } from '@pet-clinic/contracts/payments';

import { adjustmentsOf } from './adjustments';
import { issueInvoice } from './issue-invoice';
import type { Reactions } from '../common/unit-of-work';

/** Paying an invoice makes no second one, so that purpose has no source. */
const SOURCE_TYPES: Partial<Record<PaymentPurpose, Invoice['sourceType']>> = {
  appointment: 'visit',
  order: 'order',
  membership: 'membership',
};

export const reactions: Reactions = {
  async paymentSettled(unit, { userId, purpose, refId, bill }) {
    const sourceType = SOURCE_TYPES[purpose];
    if (!sourceType) return;
    const lines = [...bill.lines, ...adjustmentsOf(bill)];
    await issueInvoice(unit, { userId, sourceType, sourceId: refId, lines, status: 'paid', paidVia: 'app' });
  },

  async paymentRefunded({ db }, { purpose, refId }) {
    const sourceType = SOURCE_TYPES[purpose];
    if (!sourceType) return;
    await db
      .updateTable('invoices')
      .set({ status: 'refunded' })
      .where((invoice) => invoice.and({ sourceType, sourceId: refId }))
      .where('clinicId', 'is', null)
      .execute();
  },

  accountDeleted: ({ db }, { userId }) =>
    db.updateTable('invoices').set({ billedTo: null }).where('userId', '=', userId).execute(),
};

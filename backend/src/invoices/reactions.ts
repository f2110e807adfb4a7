import type { Invoice, InvoiceLine } from '@pet-clinic/contracts/invoices';
import type { PaymentPurpose } from '@pet-clinic/contracts/payments';
import { sql } from 'kysely';

import type { Bill } from '../common/events';
import { newId } from '../common/ids';
import type { Reactions } from '../common/unit-of-work';

/** Paying an invoice makes no second one, so that purpose has no source. */
const SOURCE_TYPES: Partial<Record<PaymentPurpose, Invoice['sourceType']>> = {
  appointment: 'visit',
  order: 'order',
  membership: 'membership',
};

function linesOf({ lines, discountPaise, deliveryPaise }: Bill): InvoiceLine[] {
  const adjustments = [
    { desc: 'Member discount', qty: 1, amountPaise: -discountPaise },
    { desc: 'Delivery', qty: 1, amountPaise: deliveryPaise },
  ];
  return [...lines, ...adjustments.filter((line) => line.amountPaise !== 0)];
}

export const reactions: Reactions = {
  async paymentSettled({ db, now }, { userId, purpose, refId, bill }) {
    const sourceType = SOURCE_TYPES[purpose];
    if (!sourceType) return;
    await db
      .insertInto('invoices')
      .values({
        id: newId(),
        number: sql`next_invoice_number(${now})`,
        userId,
        sourceType,
        sourceId: refId,
        lines: JSON.stringify(linesOf(bill)),
        totalPaise: bill.totalPaise,
        status: 'paid',
        issuedAt: now,
      })
      .execute();
  },

  async paymentRefunded({ db }, { purpose, refId }) {
    const sourceType = SOURCE_TYPES[purpose];
    if (!sourceType) return;
    await db
      .updateTable('invoices')
      .set({ status: 'refunded' })
      .where((invoice) => invoice.and({ sourceType, sourceId: refId }))
      .execute();
  },
};

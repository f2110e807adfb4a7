import { notPayable, type Payable } from '../payments';
import { requireInvoice } from './read-invoices';

/** A charge that finds the invoice paid, void or at another total is refunded by the payments subject. */
export const settleInvoice: Payable = async (unit, userId, id) => {
  const invoice = await requireInvoice(unit, userId, id);
  const { status, clinicId, lines, totalPaise } = invoice;
  if (status === 'void') throw notPayable('The clinic has cancelled this invoice. There is nothing to pay.');
  if (status !== 'unpaid' || !clinicId) throw notPayable('This invoice has already been paid.');

  const paid = { status: 'paid', paidVia: 'app' } as const;
  await unit.db.updateTable('invoices').set(paid).where('id', '=', id).execute();
  // The feed outlives an account, so it keeps no copy of the name.
  const snapshot = JSON.stringify({ ...invoice, ...paid, paymentState: 'paid', billedTo: undefined });
  await unit.db
    .insertInto('changes')
    .values({ type: 'invoice', resourceId: id, clinicIds: [clinicId], snapshot })
    .execute();
  return { lines, discountPaise: 0, deliveryPaise: 0, totalPaise };
};

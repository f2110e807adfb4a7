import { isDeepStrictEqual } from 'node:util';

import { type Invoice, type InvoicePush, sumOfLines } from '@pet-clinic/contracts/invoices';

import { type Reach, requireClinic, requireOwnerInReach } from '../clinic-system';
import { refundItem } from '../payments';
import { issueInvoice } from './issue-invoice';
import { type ClinicInvoiceKey, findClinicInvoice, requireClinicInvoice } from './read-invoices';
import { invalid, Refusal } from '../common/refusal';
import { lockName, lockOwner, type UnitOfWork } from '../common/unit-of-work';

type Terms = Pick<Invoice, 'sourceId' | 'lines' | 'status' | 'paidVia'>;

function termsOf({ sourceId, lines, status }: InvoicePush, externalId: string): Terms {
  const isFree = sumOfLines(lines) === 0;
  return {
    sourceId: sourceId ?? externalId,
    lines,
    status: isFree && status === 'unpaid' ? 'paid' : status,
    paidVia: !isFree && status === 'paid' ? 'counter' : null,
  };
}

async function rewrite({ db }: UnitOfWork, id: string, terms: Terms): Promise<void> {
  await db
    .updateTable('invoices')
    .set({ ...terms, lines: JSON.stringify(terms.lines), totalPaise: sumOfLines(terms.lines) })
    .where('id', '=', id)
    .execute();
}

async function revise(unit: UnitOfWork, invoice: Invoice, push: InvoicePush, terms: Terms): Promise<void> {
  const { id, userId, status, paidVia } = invoice;
  if (push.userId !== userId)
    throw invalid({ userId: 'This invoice belongs to another owner. Void it, and use a new id.' });
  if (status !== 'void' && !paidVia) return rewrite(unit, id, terms);

  if (paidVia === 'app' && push.status === 'paid') {
    // Not automatic, as a system that echoes "paid" back would undo the owner's only payment.
    if (!push.refundAppPayment) {
      const advice = 'Take no money for it. To keep money already taken, send refundAppPayment.';
      throw new Refusal(409, 'already_paid', `This invoice was paid in the app. ${advice}`);
    }
    await refundItem(unit, { userId, purpose: 'invoice', refId: id });
    return rewrite(unit, id, terms);
  }

  // The push that issued it may arrive again, long after it was settled.
  const isRepeat = isDeepStrictEqual(push.lines, invoice.lines) && ['unpaid', status].includes(push.status);
  if (!isRepeat) throw new Refusal(409, 'invoice_closed', `This invoice is ${status}, so it cannot change.`);
}

/** The owner's lock puts this before or after the settling of a payment made in the app, never inside it. */
export async function putClinicInvoice(
  unit: UnitOfWork,
  reach: Reach,
  key: ClinicInvoiceKey,
  push: InvoicePush,
): Promise<Invoice> {
  await requireClinic(unit, reach, key.clinicId);
  await lockOwner(unit, push.userId);
  await lockName(unit, `invoice ${key.clinicId} ${key.externalId}`);

  const terms = termsOf(push, key.externalId);
  const earlier = await findClinicInvoice(unit, key);
  if (earlier) {
    await revise(unit, earlier, push, terms);
  } else {
    await requireOwnerInReach(unit, reach, push.userId);
    await issueInvoice(unit, { ...key, ...terms, userId: push.userId, sourceType: 'visit' });
  }
  return requireClinicInvoice(unit, key);
}

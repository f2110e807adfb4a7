import type { Payment } from '@pet-clinic/contracts/payments';

import { requireGateway, settleItem } from './payable';
import { readPayment } from './read-payments';
import { sendRefund } from './refund';
import { markSavepoint } from './savepoint';
import type { Backend } from '../common/backend';
import type { ChargeOutcome } from '../common/providers';
import { Refusal } from '../common/refusal';
import { type UnitOfWork, withOwnerLock } from '../common/unit-of-work';

/** Answers false when the item went, or its price changed, while the charge was in flight. */
async function tryToSettle(backend: Backend, unit: UnitOfWork, payment: Payment): Promise<boolean> {
  const undo = await markSavepoint(unit);
  const bill = await settleItem(backend, unit, payment).catch((error: unknown) => {
    if (error instanceof Refusal && error.status < 500) return undefined;
    throw error;
  });
  if (bill?.totalPaise !== payment.amountPaise) {
    await undo();
    return false;
  }
  await unit.announce('paymentSettled', { ...payment, bill });
  return true;
}

async function recordOutcome(
  backend: Backend,
  unit: UnitOfWork,
  id: string,
  outcome: ChargeOutcome,
): Promise<void> {
  const payment = await readPayment(unit.db, id);
  if (payment.status !== 'created') return;

  const { status, providerOrderId } = outcome;
  const settled = status === 'success' && (await tryToSettle(backend, unit, payment));
  await unit.db
    .updateTable('payments')
    .set({ status, providerOrderId, settled, refundDue: status === 'success' && !settled })
    .where('id', '=', id)
    .execute();
}

/**
 * Takes a payment to its end, from whatever state a request or a crash left it in. The gateway treats a
 * repeated reference as the same charge, so any number of callers may do this at once.
 */
export async function finishPayment(backend: Backend, id: string): Promise<Payment> {
  const { status, userId, amountPaise } = await readPayment(backend.db, id);
  try {
    if (status === 'created') {
      const outcome = await requireGateway(backend).charge({ reference: id, userId, amountPaise });
      await withOwnerLock(backend, userId, (unit) => recordOutcome(backend, unit, id, outcome));
    }
    await sendRefund(backend, id);
  } catch (cause) {
    throw new Refusal(503, 'payment_pending', 'We are still checking this payment.', {}, { cause });
  }
  return readPayment(backend.db, id);
}

import { requireGateway } from './payable';
import type { Backend } from '../common/backend';
import type { PaidItem } from '../common/events';
import { type UnitOfWork, withOwnerLock } from '../common/unit-of-work';

/** Does nothing unless a refund is due. Safe to repeat, as the gateway's refund is. */
export async function sendRefund(backend: Backend, id: string): Promise<void> {
  const due = await backend.db
    .selectFrom('payments')
    .select(['userId', 'amountPaise', 'providerOrderId'])
    .where('id', '=', id)
    .where('refundDue', '=', true)
    .executeTakeFirst();
  if (!due) return;

  await requireGateway(backend).refund({ ...due, reference: id });
  await withOwnerLock(backend, due.userId, async (unit) => {
    const refunded = await unit.db
      .updateTable('payments')
      .set({ status: 'refunded', refundDue: false })
      .where('id', '=', id)
      .where('refundDue', '=', true)
      .returning(['userId', 'purpose', 'refId', 'settled'])
      .executeTakeFirst();
    if (refunded?.settled) await unit.announce('paymentRefunded', refunded);
  });
}

/** Commits the debt with the cancellation that causes it. The money moves once that has committed. */
export async function refundItem(unit: UnitOfWork, item: PaidItem): Promise<void> {
  const paid = await unit.db
    .updateTable('payments')
    .set({ refundDue: true })
    .where((payment) => payment.and({ ...item, status: 'success', settled: true }))
    .returning('id')
    .executeTakeFirst();
  if (paid) unit.afterCommit((backend) => sendRefund(backend, paid.id));
}

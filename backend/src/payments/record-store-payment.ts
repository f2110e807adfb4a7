import type { Bill, PaidItem } from '../common/events';
import { newId } from '../common/ids';
import type { UnitOfWork } from '../common/unit-of-work';

/** For money that an app store has already taken. A total of ₹0 needs no payment. */
export async function recordStorePayment(
  unit: UnitOfWork,
  item: PaidItem,
  bill: Bill,
  providerOrderId: string,
): Promise<void> {
  if (bill.totalPaise === 0) return;
  await unit.db
    .insertInto('payments')
    .values({
      ...item,
      id: newId(),
      amountPaise: bill.totalPaise,
      providerOrderId,
      status: 'success',
      settled: true,
      createdAt: unit.now,
    })
    .execute();
  await unit.announce('paymentSettled', { ...item, bill });
}

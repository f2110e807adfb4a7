import type { PaymentPurpose } from '@pet-clinic/contracts/payments';

import type { Backend } from '../common/backend';
import type { Bill, PaidItem } from '../common/events';
import type { ChargeProvider } from '../common/providers';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

/**
 * Marks an item as paid for and answers its bill, or throws the refusal that says why it cannot be. It runs
 * under the owner's lock twice: before the charge, as a rehearsal that is rolled back, and after it.
 */
export type Payable = (unit: UnitOfWork, userId: string, refId: string) => Promise<Bill>;

declare module '../common/subject' {
  interface Subject {
    payables?: Partial<Record<PaymentPurpose, Payable>>;
  }
}

export const notPayable = (message: string): Refusal => new Refusal(422, 'not_payable', message);

export function settleItem(
  { subjects }: Backend,
  unit: UnitOfWork,
  { purpose, userId, refId }: PaidItem,
): Promise<Bill> {
  const settle = subjects.find((subject) => subject.payables?.[purpose])?.payables?.[purpose];
  if (!settle) throw notPayable(`That ${purpose} cannot be paid for here.`);
  return settle(unit, userId, refId);
}

export function requireGateway({ providers }: Backend): ChargeProvider {
  if (providers.paymentGateway) return providers.paymentGateway;
  throw new Refusal(422, 'online_payment_unavailable', 'Online payment is not available.');
}

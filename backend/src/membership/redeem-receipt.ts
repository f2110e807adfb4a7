import { indiaDate } from '@pet-clinic/contracts/india-time';
import {
  type Membership,
  nextTerm,
  type Plan,
  type PlanPurchase,
  RECEIPT_REFUSED,
  RECEIPT_USED,
} from '@pet-clinic/contracts/membership';

import { membershipsOf } from './read-memberships';
import type { Backend } from '../common/backend';
import type { Bill } from '../common/events';
import { newId } from '../common/ids';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';
import { recordStorePayment } from '../payments';

/** Answers the store's id of the purchase. It calls the outside world, so no transaction may be open. */
export async function verifyReceipt(
  { providers }: Backend,
  userId: string,
  purchase: PlanPurchase,
): Promise<string> {
  if (!providers.receiptVerifier) {
    throw new Refusal(422, 'membership_unavailable', 'Joining is unavailable just now.');
  }
  const verified = await providers.receiptVerifier.verify({ ...purchase, userId }).catch((cause: unknown) => {
    throw new Refusal(
      503,
      'receipt_pending',
      'We could not check your purchase yet. Try again.',
      {},
      { cause },
    );
  });
  if (verified) return verified.transactionId;
  throw new Refusal(
    422,
    RECEIPT_REFUSED,
    'The app store did not confirm this purchase. If you were charged, ask the store for a refund.',
  );
}

function billFor({ name, durationDays, pricePaise }: Plan): Bill {
  const desc = `Membership: ${name}, ${durationDays} ${durationDays === 1 ? 'day' : 'days'}`;
  return {
    lines: [{ desc, qty: 1, amountPaise: pricePaise }],
    discountPaise: 0,
    deliveryPaise: 0,
    totalPaise: pricePaise,
  };
}

/** An owner who sends their receipt again gets the term that it bought, so a lost answer does no harm. */
export async function redeemReceipt(
  unit: UnitOfWork,
  userId: string,
  plan: Plan,
  transactionId: string,
): Promise<Membership> {
  const latest = await membershipsOf(unit, userId).orderBy('endsOn', 'desc').limit(1).executeTakeFirst();
  const { start, end } = nextTerm(indiaDate(unit.now), latest?.end, plan.durationDays);
  const added = await unit.db
    .insertInto('memberships')
    .values({
      id: newId(),
      userId,
      planId: plan.id,
      planName: plan.name,
      discounts: JSON.stringify(plan.discounts),
      startsOn: start,
      endsOn: end,
      createdAt: unit.now,
      transactionId,
    })
    .onConflict((conflict) => conflict.column('transactionId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) {
    await recordStorePayment(
      unit,
      { userId, purpose: 'membership', refId: added.id },
      billFor(plan),
      transactionId,
    );
  }
  return membershipsOf(unit, userId)
    .where((term) => term.and({ transactionId, planId: plan.id }))
    .executeTakeFirstOrThrow(() => new Refusal(422, RECEIPT_USED, 'This purchase has already been used.'));
}

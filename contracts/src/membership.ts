import * as z from 'zod';

import { dateSchema, idSchema, paiseSchema } from './common';
import { shiftDate } from './india-time';
import { DISCOUNT_CATEGORIES } from './money';
import { choice, requiredLine } from './typed-input';

/** The demo accepts any receipt that starts with this. */
export const DEMO_RECEIPT_PREFIX = 'demo:';

const PERCENT_MESSAGE = 'A discount is a whole percentage from 0 to 100.';
const DURATION_MESSAGE = 'A plan lasts a whole number of days, from 1 to 3,660.';

const discountsSchema = z.partialRecord(z.enum(DISCOUNT_CATEGORIES), z.int());
export type Discounts = z.output<typeof discountsSchema>;

export const planSchema = z.object({
  id: z.string(),
  name: z.string(),
  durationDays: z.int(),
  pricePaise: z.int(),
  discounts: discountsSchema,
});
export type Plan = z.output<typeof planSchema>;

export const planPushSchema = z.object({
  name: requiredLine('Name', 80),
  durationDays: z.int({ error: DURATION_MESSAGE }).min(1, DURATION_MESSAGE).max(3660, DURATION_MESSAGE),
  pricePaise: paiseSchema,
  discounts: z
    .partialRecord(
      choice('A discount category', DISCOUNT_CATEGORIES),
      z.int({ error: PERCENT_MESSAGE }).min(0, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE),
      { error: `Give a percentage for any of: ${DISCOUNT_CATEGORIES.join(', ')}.` },
    )
    .describe(`Percent off by category: ${DISCOUNT_CATEGORIES.join(', ')}`),
  retired: z.boolean().default(false).describe('Hides the plan; its members keep their terms'),
});
export type PlanPush = z.output<typeof planPushSchema>;

export const planPurchaseSchema = z.object({
  planId: idSchema,
  receipt: z.string({ error: 'A receipt is required.' }).trim().min(1, 'A receipt is required.'),
});
export type PlanPurchase = z.output<typeof planPurchaseSchema>;

/** Refusals that sending the same receipt again cannot change. */
export const RECEIPT_REFUSED = 'invalid_receipt';
export const RECEIPT_USED = 'receipt_used';

export const membershipSchema = z.object({
  id: z.string(),
  userId: z.string(),
  planId: z.string(),
  planName: z.string(),
  discounts: discountsSchema.describe('As they were sold'),
  start: dateSchema,
  end: dateSchema.describe('The last day that is covered'),
  status: z
    .enum(['active', 'expired', 'cancelled'])
    .describe('A renewal bought ahead is active, and gives its discounts from its start'),
});
export type Membership = z.output<typeof membershipSchema>;

/** A new term follows the last one paid for, or starts today if that has ended. */
export function nextTerm(
  today: string,
  paidUntil: string | undefined,
  durationDays: number,
): Pick<Membership, 'start' | 'end'> {
  const start = paidUntil && paidUntil >= today ? shiftDate(paidUntil, 1) : today;
  return { start, end: shiftDate(start, durationDays - 1) };
}

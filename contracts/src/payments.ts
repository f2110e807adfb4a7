import * as z from 'zod';

import { expectedTotalSchema, idSchema, instantSchema } from './common';
import { choice } from './typed-input';

const PAYMENT_PURPOSES = ['appointment', 'order', 'invoice', 'membership'] as const;
export type PaymentPurpose = (typeof PAYMENT_PURPOSES)[number];

/** Where the money for a visit, order or invoice stands, by its latest payment. */
export const PAYMENT_STATES = ['none', 'checking', 'failed', 'paid', 'refund_pending', 'refunded'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const paymentTargetSchema = z.object({
  purpose: choice('Purpose', PAYMENT_PURPOSES),
  refId: idSchema,
  expectedTotalPaise: expectedTotalSchema,
});
export type PaymentTarget = z.output<typeof paymentTargetSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  userId: z.string(),
  purpose: z.enum(PAYMENT_PURPOSES),
  refId: z.string(),
  amountPaise: z.int(),
  providerOrderId: z.string().nullable(),
  status: z.enum(['created', 'success', 'failed', 'refunded']),
  createdAt: instantSchema,
});
export type Payment = z.output<typeof paymentSchema>;

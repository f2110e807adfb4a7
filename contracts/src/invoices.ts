import * as z from 'zod';

import { idSchema, instantSchema, paiseSchema, signedPaiseSchema } from './common';
import { rupeeText } from './money';
import { PAYMENT_STATES } from './payments';
import { choice, requiredLine } from './typed-input';

const INVOICE_SOURCE_TYPES = ['visit', 'order', 'membership'] as const;
const INVOICE_STATUSES = ['unpaid', 'paid', 'refunded', 'void'] as const;

const MAX_LINES = 200;
const MAX_QTY = 9999;
const QTY_MESSAGE = `A quantity is a whole number from 1 to ${MAX_QTY}.`;
const AMOUNT_LIMIT = 'can be at most ₹1,00,00,000.';

const invoiceLineSchema = z.object({
  desc: z.string(),
  qty: z.int(),
  amountPaise: z.int().describe('For the whole line; negative for a discount'),
});
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  number: z.string().describe('Consecutive within a financial year, such as 2026-27/000042'),
  userId: z.string(),
  billedTo: z.string().nullable().describe("The owner's name when it was issued"),
  sourceType: z.enum(INVOICE_SOURCE_TYPES),
  sourceId: z.string(),
  clinicId: z.string().nullable().describe('The clinic that pushed it, if one did'),
  clinicName: z.string().nullable(),
  externalId: z.string().nullable(),
  lines: z.array(invoiceLineSchema).describe('They add up to totalPaise'),
  totalPaise: z.int(),
  status: z.enum(INVOICE_STATUSES),
  paidVia: z.enum(['app', 'counter']).nullable(),
  paymentState: z.enum(PAYMENT_STATES).describe('Of the latest attempt to pay a clinic invoice in the app'),
  issuedAt: instantSchema,
  pdfKey: z.string().nullable().describe('Always null: the PDF is drawn on request'),
});
export type Invoice = z.output<typeof invoiceSchema>;

export const sumOfLines = (lines: readonly InvoiceLine[]): number =>
  lines.reduce((sum, line) => sum + line.amountPaise, 0);

const pushedLineSchema = z.object({
  desc: requiredLine('A description', 200),
  qty: z.int({ error: QTY_MESSAGE }).min(1, QTY_MESSAGE).max(MAX_QTY, QTY_MESSAGE).default(1),
  amountPaise: signedPaiseSchema
    .refine((paise) => paiseSchema.safeParse(Math.abs(paise)).success, `A line ${AMOUNT_LIMIT}`)
    .describe('For the whole line; negative for a discount'),
});

export const invoicePushSchema = z
  .object({
    userId: idSchema,
    sourceId: idSchema.nullish().describe("The visit's id. Without one, the external id is used"),
    lines: z
      .array(pushedLineSchema, { error: 'Lines are required.' })
      .min(1, 'An invoice needs at least 1 line.')
      .max(MAX_LINES, `An invoice holds at most ${MAX_LINES} lines.`),
    totalPaise: paiseSchema.nullish().describe('If given, it must equal the sum of the lines'),
    status: choice('Status', ['unpaid', 'paid', 'void'])
      .default('unpaid')
      .describe('`paid` means paid at the counter'),
    refundAppPayment: z
      .boolean({ error: 'refundAppPayment is true or false.' })
      .default(false)
      .describe('With `paid`: the counter keeps its money, and a payment made in the app is refunded'),
  })
  .superRefine(({ lines, totalPaise }, context) => {
    const sum = sumOfLines(lines);
    const refuse = (rule: string): void =>
      context.addIssue({
        code: 'custom',
        path: ['totalPaise'],
        message: `The lines add up to ${rupeeText(sum)}. ${rule}`,
      });
    if (sum < 0) refuse('A total cannot be negative.');
    else if (!paiseSchema.safeParse(sum).success) refuse(`A total ${AMOUNT_LIMIT}`);
    else if ((totalPaise ?? sum) !== sum) refuse('Each amountPaise is for its whole line.');
  });
export type InvoicePush = z.output<typeof invoicePushSchema>;

import * as z from 'zod';

import { instantSchema } from './common';

export const INVOICE_SOURCE_TYPES = ['visit', 'order', 'membership'] as const;
export const INVOICE_STATUSES = ['unpaid', 'paid', 'refunded'] as const;

export const invoiceLineSchema = z.object({
  desc: z.string(),
  qty: z.int(),
  amountPaise: z.int().describe('For the whole line; negative for a discount'),
});
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  number: z.string().describe('Consecutive within a financial year, such as 2026-27/000042'),
  userId: z.string(),
  sourceType: z.enum(INVOICE_SOURCE_TYPES),
  sourceId: z.string(),
  lines: z.array(invoiceLineSchema).describe('They add up to totalPaise'),
  totalPaise: z.int(),
  status: z.enum(INVOICE_STATUSES),
  issuedAt: instantSchema,
  pdfKey: z.string().nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;

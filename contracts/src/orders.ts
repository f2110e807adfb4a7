import * as z from 'zod';

import { skuSchema } from './catalogue';
import { expectedTotalSchema, idSchema, instantSchema } from './common';
import { addressSchema } from './delivery';
import { PAYMENT_STATES } from './payments';
import { choice, optionalLine } from './typed-input';

export const MAX_LINE_QTY = 10;
export const MAX_ORDER_LINES = 50;

/** The steps of a paid order, first to last. */
export const DELIVERY_STEPS = ['placed', 'packed', 'out_for_delivery', 'delivered'] as const;
export const ORDER_STAGES = ['pending_payment', ...DELIVERY_STEPS, 'cancelled'] as const;

const QTY_MESSAGE = `The quantity of an item is a whole number from 1 to ${MAX_LINE_QTY}.`;

const wantedLineSchema = z.object({
  sku: skuSchema,
  qty: z.int({ error: QTY_MESSAGE }).min(1, QTY_MESSAGE),
});
export type WantedLine = z.output<typeof wantedLineSchema>;

function mergeLines(lines: WantedLine[]): WantedLine[] {
  const quantities = new Map<string, number>();
  for (const { sku, qty } of lines) quantities.set(sku, (quantities.get(sku) ?? 0) + qty);
  return [...quantities].map(([sku, qty]) => ({ sku, qty }));
}

export const newOrderSchema = z.object({
  addressId: idSchema,
  lines: z
    .array(wantedLineSchema, { error: 'Give the lines as a list.' })
    .min(1, 'An order needs at least one item.')
    .max(MAX_ORDER_LINES, `An order can have at most ${MAX_ORDER_LINES} lines.`)
    .transform(mergeLines)
    .refine((lines) => lines.every(({ qty }) => qty <= MAX_LINE_QTY), QTY_MESSAGE),
  expectedTotalPaise: expectedTotalSchema,
});
export type NewOrder = z.output<typeof newOrderSchema>;

export const orderQuoteRequestSchema = newOrderSchema
  .omit({ expectedTotalPaise: true })
  .partial({ addressId: true });
export type OrderQuoteRequest = z.output<typeof orderQuoteRequestSchema>;

/** The `lines` of an `out_of_stock` refusal. */
export const shortLinesSchema = z.array(z.object({ sku: z.string(), available: z.int() }));
export type ShortLine = z.output<typeof shortLinesSchema>[number];

const orderedLineSchema = z.object({
  sku: z.string(),
  productId: z.string(),
  name: z.string(),
  label: z.string().describe('The pack size'),
  image: z.string().nullable(),
  qty: z.int(),
  unitPaise: z.int(),
  discountPaise: z.int().describe('For the whole line'),
});

const totalsSchema = z.object({
  subtotalPaise: z.int(),
  discountPaise: z.int(),
  deliveryPaise: z.int(),
  totalPaise: z.int(),
});
export type OrderTotals = z.output<typeof totalsSchema>;

export const orderQuoteSchema = totalsSchema.extend({
  lines: z.array(orderedLineSchema.extend({ available: z.int() })),
  promisedBy: instantSchema,
});
export type ShopQuote = z.output<typeof orderQuoteSchema>;

export const orderSchema = totalsSchema.extend({
  id: z.string(),
  reference: z.string(),
  userId: z.string(),
  addressId: z.string(),
  address: addressSchema.nullable().describe('As it was when ordered; null once the account is deleted'),
  lines: z.array(orderedLineSchema),
  status: z.enum(ORDER_STAGES),
  paymentState: z.enum(PAYMENT_STATES),
  promisedBy: instantSchema.describe('An estimate until the order is placed'),
  holdUntil: instantSchema.nullable(),
  canCancel: z.boolean(),
  cancelledBy: z.enum(['owner', 'clinic', 'system']).nullable(),
  cancelReason: z
    .string()
    .nullable()
    .describe("hold_expired, owner_cancelled, account_deleted, or the shop's own words"),
  history: z.array(z.object({ status: z.enum(ORDER_STAGES), at: instantSchema })),
  createdAt: instantSchema,
});
export type Order = z.output<typeof orderSchema>;

export const orderProgressSchema = z.object({
  status: choice('Status', [...DELIVERY_STEPS, 'cancelled']),
  reason: optionalLine('Reason', 300).nullish().describe('Shown to the owner of a cancelled order'),
});
export type OrderProgress = z.output<typeof orderProgressSchema>;

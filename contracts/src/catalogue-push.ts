import * as z from 'zod';

import { brandSchema, categoryInputSchema, lifeStageSchema, skuSchema } from './catalogue';
import { idSchema, paiseSchema } from './common';
import { speciesListSchema } from './pets';
import { clearable, distinctList, optionalLine, paragraph, requiredLine } from './typed-input';

const shelfCountSchema = z
  .int({ error: 'Stock is a whole number of units.' })
  .min(0, 'Stock cannot be negative.')
  .max(1_000_000, 'Stock can be at most 10,00,000 units.')
  .describe('Units on the shelf, those in held and placed orders included');

function requireDistinctSkus(rows: { sku: string }[], context: z.RefinementCtx): void {
  const seen = new Set<string>();
  rows.forEach(({ sku }, index) => {
    if (seen.has(sku))
      context.addIssue({ code: 'custom', path: [index, 'sku'], message: `SKU ${sku} is given twice.` });
    seen.add(sku);
  });
}

const variantPushSchema = z
  .object({
    sku: skuSchema,
    label: requiredLine('Label', 40),
    pricePaise: paiseSchema,
    mrpPaise: paiseSchema,
    stock: shelfCountSchema.optional().describe('Left out, a known SKU keeps its count and a new one has 0'),
  })
  .refine(({ pricePaise, mrpPaise }) => pricePaise <= mrpPaise, {
    path: ['pricePaise'],
    message: 'A price cannot be above the MRP.',
  });

export const productPushSchema = z.object({
  name: requiredLine('Name', 120),
  brand: brandSchema,
  species: speciesListSchema,
  category: categoryInputSchema,
  lifeStage: clearable(lifeStageSchema).default(null),
  description: paragraph('Description', 2000).default(''),
  images: z.array(idSchema).max(8, 'A product has at most 8 pictures.').default([]),
  variants: z
    .array(variantPushSchema)
    .min(1, 'A product needs at least one variant.')
    .max(20, 'A product has at most 20 variants.')
    .superRefine(requireDistinctSkus),
  popularity: z.int32().min(0).default(0).describe('Higher comes first among equally relevant products'),
  retired: z.boolean().default(false).describe('Hides the product and stops its sales; its orders stay'),
});
export type ProductPush = z.output<typeof productPushSchema>;

export const stockPushSchema = z.object({
  items: z
    .array(z.object({ sku: skuSchema, stock: shelfCountSchema }))
    .max(50_000, 'A push holds at most 50,000 SKUs.')
    .superRefine(requireDistinctSkus),
});
export type StockPush = z.output<typeof stockPushSchema>;

export const stockReplySchema = z.object({ updated: z.int() });

export const collectionPushSchema = z.object({
  name: requiredLine('Name', 60),
  description: optionalLine('Description', 160).default(''),
  productIds: distinctList(idSchema, 100, 'A collection holds at most 100 products.'),
  position: z.int32().default(0).describe('Lower comes first'),
  retired: z.boolean().default(false).describe('Hides the collection'),
});
export type CollectionPush = z.output<typeof collectionPushSchema>;

export const pushedIdSchema = z.object({ id: z.string() });

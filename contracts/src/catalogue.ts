import * as z from 'zod';

import { idSchema, pageQuerySchema, paiseSchema } from './common';
import { SPECIES, speciesListSchema } from './pets';
import { choice, clearable, distinctList, optionalLine, paragraph, requiredLine } from './typed-input';

/** The categories that have a tile in the app. A product may name any other. */
export const PRODUCT_CATEGORIES = [
  'food',
  'treats',
  'accessories',
  'medicine',
  'wellness',
  'supplies',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

/** The stages that the app offers as filters. A product may name any other. */
export const LIFE_STAGES = ['puppy', 'kitten', 'adult', 'senior'] as const;

export const PRODUCT_SORTS = ['relevance', 'price_asc', 'price_desc', 'newest'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export const MAX_SEARCH_LENGTH = 200;

const OTHER_SPELLINGS = new Map<string, ProductCategory>([
  ['foods', 'food'],
  ['treat', 'treats'],
  ['accessory', 'accessories'],
  ['medicines', 'medicine'],
  ['supply', 'supplies'],
]);

const categoryInputSchema = requiredLine('Category', 30)
  .toLowerCase()
  .overwrite((typed) => OTHER_SPELLINGS.get(typed) ?? typed);

const lifeStageSchema = requiredLine('Life stage', 30).toLowerCase();
const brandSchema = requiredLine('Brand', 60);

export const skuSchema = z
  .string({ error: 'A SKU is required.' })
  .trim()
  .regex(/^[\w.-]{1,64}$/, 'A SKU is 1 to 64 letters, digits, dots, dashes or underscores.');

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

export const variantSchema = z.object({
  sku: z.string(),
  label: z.string(),
  pricePaise: z.int(),
  mrpPaise: z.int(),
  stock: z.int().describe('Units that can be sold now'),
});
export type Variant = z.output<typeof variantSchema>;

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  brand: z.string(),
  species: z.array(z.enum(SPECIES)),
  category: z.string(),
  lifeStage: z.string().nullable(),
  description: z.string(),
  images: z.array(z.string()).describe('Keys for GET /media/:key, which needs no token for these'),
  variants: z.array(variantSchema).describe('Cheapest first'),
});
export type Product = z.output<typeof productSchema>;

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

/** A filter that is left blank is no filter. */
function filter<Output, Input>(schema: z.ZodType<Output, Input>): z.ZodOptional<z.ZodType<Output | null>> {
  return clearable(schema).optional();
}

const priceBoundSchema = z.coerce.number({ error: 'A price is a whole number of paise.' }).pipe(paiseSchema);

export const brandQuerySchema = z.object({
  species: filter(choice('Species', SPECIES)),
  category: filter(categoryInputSchema),
});
export type BrandQuery = z.output<typeof brandQuerySchema>;

export const productQuerySchema = pageQuerySchema.extend({
  ...brandQuerySchema.shape,
  q: filter(optionalLine('A search', MAX_SEARCH_LENGTH)),
  brand: filter(brandSchema),
  lifeStage: filter(lifeStageSchema),
  minPaise: filter(priceBoundSchema).describe("Inclusive, on the product's lowest price"),
  maxPaise: filter(priceBoundSchema).describe("Inclusive, on the product's lowest price"),
  collection: filter(idSchema),
  sort: filter(choice('Sort', PRODUCT_SORTS)),
});
export type ProductQuery = z.output<typeof productQuerySchema>;

export const brandListingSchema = z.object({ name: z.string() });
export type Brand = z.output<typeof brandListingSchema>;

export const collectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  products: z.array(productSchema).describe('The first few; GET /products?collection= lists them all'),
});
export type Collection = z.output<typeof collectionSchema>;

export const collectionPushSchema = z.object({
  name: requiredLine('Name', 60),
  description: optionalLine('Description', 160).default(''),
  productIds: distinctList(idSchema, 100, 'A collection holds at most 100 products.'),
  position: z.int32().default(0).describe('Lower comes first'),
  retired: z.boolean().default(false).describe('Hides the collection'),
});
export type CollectionPush = z.output<typeof collectionPushSchema>;

export const pushedIdSchema = z.object({ id: z.string() });

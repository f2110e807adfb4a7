import * as z from 'zod';

import { idSchema, pageQuerySchema, paiseSchema } from './common';
import { SPECIES } from './pets';
import { choice, clearable, optionalLine, requiredLine } from './typed-input';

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

export const MAX_SEARCH_LENGTH = 200;

const OTHER_SPELLINGS = new Map<string, ProductCategory>([
  ['foods', 'food'],
  ['treat', 'treats'],
  ['accessory', 'accessories'],
  ['medicines', 'medicine'],
  ['supply', 'supplies'],
]);

export const categoryInputSchema = requiredLine('Category', 30)
  .toLowerCase()
  .overwrite((typed) => OTHER_SPELLINGS.get(typed) ?? typed);

export const lifeStageSchema = requiredLine('Life stage', 30).toLowerCase();
export const brandSchema = requiredLine('Brand', 60);

export const skuSchema = z
  .string({ error: 'A SKU is required.' })
  .trim()
  .regex(/^[\w.-]{1,64}$/, 'A SKU is 1 to 64 letters, digits, dots, dashes or underscores.');

const variantSchema = z.object({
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

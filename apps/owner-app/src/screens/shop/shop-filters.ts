import {
  LIFE_STAGES,
  MAX_SEARCH_LENGTH,
  PRODUCT_CATEGORIES,
  PRODUCT_SORTS,
} from '@pet-clinic/contracts/catalogue';
import { idSchema } from '@pet-clinic/contracts/common';
import { SPECIES } from '@pet-clinic/contracts/pets';
import { router } from 'expo-router';
import * as z from 'zod';

import type { ProductFilters } from '@/services/products';

/** Each band starts at `from` and stops short of `to`, so a price lies in exactly one. */
export const PRICE_BANDS: { name: string; from?: number; to?: number }[] = [
  { name: 'under-250', to: 25_000 },
  { name: '250-500', from: 25_000, to: 50_000 },
  { name: '500-1000', from: 50_000, to: 100_000 },
  { name: 'over-1000', from: 100_000 },
];

// A link may hold anything. What cannot be read is no filter.
function lenient<Value>(schema: z.ZodType<Value>): z.ZodCatch<z.ZodOptional<z.ZodType<Value>>> {
  return schema.optional().catch(undefined);
}

/** The listing keeps these in its route, so that a reload or a link shows the same products. */
export const shopFiltersSchema = z.object({
  q: lenient(z.string().min(1).max(MAX_SEARCH_LENGTH)),
  category: lenient(z.enum(PRODUCT_CATEGORIES)),
  species: lenient(z.enum(SPECIES)),
  brand: lenient(z.string().min(1)),
  price: lenient(z.enum(PRICE_BANDS.map(({ name }) => name))),
  lifeStage: lenient(z.enum(LIFE_STAGES)),
  collection: lenient(idSchema),
  sort: lenient(z.enum(PRODUCT_SORTS)),
});
export type ShopFilters = Partial<z.output<typeof shopFiltersSchema>>;

/** New values for some filters. `undefined` takes one off. */
export type FilterChange = { [Name in keyof ShopFilters]?: string };

export function toProductFilters({ price, ...filters }: ShopFilters): ProductFilters {
  const band = PRICE_BANDS.find(({ name }) => name === price);
  return { ...filters, minPaise: band?.from, maxPaise: band?.to && band.to - 1 };
}

export const openListing = (params: FilterChange): void =>
  router.push({ pathname: '/shop/products', params });

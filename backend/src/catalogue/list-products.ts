import { PRODUCT_SORTS, type Product, type ProductQuery } from '@pet-clinic/contracts/catalogue';
import { idSchema, type Paged } from '@pet-clinic/contracts/common';
import { sql } from 'kysely';
import * as z from 'zod';

import { readProducts } from './read-products';
import { type Reading, readSearch } from './read-search';
import { matching, wordsIn } from './search-terms';
import type { Snapshot } from '../common/backend';
import { readCursor, toPage } from '../common/paging';

/** A product's place in a list: the list's order, how its search was read, then the product's rank in it. */
const placeSchema = z.tuple([z.enum(PRODUCT_SORTS), z.boolean(), z.int32().min(0), z.int32(), idSchema]);
type Place = z.output<typeof placeSchema>;

interface Listing extends ProductQuery {
  sort: Place[0];
  after?: Place;
}

/** Finds one more than the page holds, going on to the next tier when one runs out. */
async function findPlaces(
  { db }: Snapshot,
  { sort, after, limit, ...filters }: Listing,
  reading?: Reading,
  isDoubted = false,
): Promise<Place[]> {
  const tiers = sort === 'relevance' && reading ? reading.tiers : [reading?.matches];
  const [, , firstTier = 0, lastKey, lastId] = after ?? [];
  const among = filters.collection
    ? sql`array(select unnest(product_ids) from collections where id = ${filters.collection} and not retired)`
    : null;
  const places: Place[] = [];
  for (let tier = firstTier; tier < tiers.length && places.length <= limit; tier += 1) {
    const { rows } = await sql<{ id: string; key: number }>`
      select * from product_page(
        ${matching(filters, tiers[tier])}, ${filters.minPaise}, ${filters.maxPaise}, ${among},
        ${sort}, ${lastKey}, ${tier === firstTier ? lastId : null}, ${limit + 1 - places.length})`.execute(
      db,
    );
    places.push(...rows.map(({ id, key }): Place => [sort, isDoubted, tier, key, id]));
  }
  return places;
}

async function search(snapshot: Snapshot, listing: Listing, text: string): Promise<Place[]> {
  const words = wordsIn(text);
  if (words.length === 0) return [];
  const { plain, doubted } = await readSearch(snapshot, words);
  if (listing.after) {
    const [, isDoubted] = listing.after;
    return findPlaces(snapshot, listing, isDoubted ? doubted : plain, isDoubted);
  }
  const places = await findPlaces(snapshot, listing, plain);
  if (places.length > 0) return places;
  // When only the filters rule everything out, the spelling was right.
  const unfiltered = await findPlaces(snapshot, { sort: 'newest', limit: 0 }, plain);
  return unfiltered.length > 0 ? [] : findPlaces(snapshot, listing, doubted, true);
}

export async function listProducts(snapshot: Snapshot, query: ProductQuery): Promise<Paged<Product>> {
  const sort = query.sort ?? 'relevance';
  const after = readCursor(
    query.cursor,
    placeSchema.refine(([cursorSort]) => cursorSort === sort),
  );
  const listing = { ...query, sort, after };
  const places = await (query.q ? search(snapshot, listing, query.q) : findPlaces(snapshot, listing));
  const { items, nextCursor } = toPage(places, query.limit, (place) => place);
  const ids = items.map(([, , , , id]) => id);
  return { items: await readProducts(snapshot, ids), nextCursor };
}

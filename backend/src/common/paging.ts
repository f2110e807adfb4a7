import { idSchema, type Paged, type PageQuery } from '@pet-clinic/contracts/common';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import { invalid } from './refusal';

const idPositionSchema = z.tuple([idSchema]);

export const writeCursor = (position: readonly unknown[]): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The sort values of the last item that the caller has seen, or undefined on the first page. */
export function readCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'That cursor did not come from this list. Start again without it.' });
  }
}

/** Give it `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  positionOf: (item: Item) => unknown[],
): Paged<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? writeCursor(positionOf(last)) : null };
}

/** Ids grow with time, so they order a list by age. */
export async function pageById<Tables, Name extends keyof Tables, Item extends { id: string }>(
  rows: SelectQueryBuilder<Tables, Name, Item>,
  { cursor, limit }: PageQuery,
  order: 'oldest first' | 'newest first',
): Promise<Paged<Item>> {
  const [lastId] = readCursor(cursor, idPositionSchema) ?? [];
  const [beyond, direction] = order === 'oldest first' ? (['>', 'asc'] as const) : (['<', 'desc'] as const);
  const unseen = lastId ? rows.where(sql.ref('id'), beyond, lastId) : rows;
  const items = await unseen
    .orderBy(sql.ref('id'), direction)
    .limit(limit + 1)
    .execute();
  return toPage(items as Item[], limit, (item) => [item.id]);
}

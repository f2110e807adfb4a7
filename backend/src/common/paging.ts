import { idSchema, type Paged } from '@pet-clinic/contracts/common';
import * as z from 'zod';

import { invalid } from './refusal';

export const idPositionSchema = z.tuple([idSchema]);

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

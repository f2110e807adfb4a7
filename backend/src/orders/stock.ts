import type { ShortLine, WantedLine } from '@pet-clinic/contracts/orders';
import { sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

/** Keeps the stock and prices of these lines still until the transaction ends. */
export async function lockStock({ db }: UnitOfWork, lines: WantedLine[]): Promise<void> {
  await sql`select lock_stock(${JSON.stringify(lines)})`.execute(db);
}

/** The database's own guard asks the same question on every write. Asking first lets the refusal list its lines. */
export async function requireStock(
  { db, now }: Snapshot,
  lines: WantedLine[],
  holdUntil: string | null = null,
): Promise<void> {
  const { rows } = await sql<ShortLine>`
    select * from short_lines(${JSON.stringify(lines)}, ${now}, ${holdUntil})`.execute(db);
  if (rows.length > 0) {
    throw new Refusal(422, 'out_of_stock', 'Some items are no longer in stock.', { lines: rows });
  }
}

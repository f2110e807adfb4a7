import type { StockPush } from '@pet-clinic/contracts/catalogue-push';
import { sql } from 'kysely';

import { invalid } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

export async function pushStock({ db }: UnitOfWork, { items }: StockPush): Promise<{ updated: number }> {
  const skus = items.map(({ sku }) => sku);
  const { rows } = await sql<{ sku: string }>`
    select sku from variants where sku = any (${skus}) order by sku for no key update`.execute(db);
  const known = new Set(rows.map(({ sku }) => sku));
  const unknown = skus.flatMap((sku, index): [string, string][] =>
    known.has(sku) ? [] : [[`items.${index}.sku`, `No product has the SKU ${sku}. Push the product first.`]],
  );
  if (unknown.length > 0) throw invalid(unknown);

  await sql`
    update variants set on_shelf = pushed.stock
    from unnest(${skus}::text[], ${items.map(({ stock }) => stock)}::int[]) as pushed (sku, stock)
    where variants.sku = pushed.sku and on_shelf <> pushed.stock`.execute(db);
  return { updated: items.length };
}

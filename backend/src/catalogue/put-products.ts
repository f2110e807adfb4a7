import type { ProductPush } from '@pet-clinic/contracts/catalogue-push';
import { sql } from 'kysely';

import { termsOf, wordsOf } from './search-terms';
import { invalid } from '../common/refusal';
import { lockName, type UnitOfWork } from '../common/unit-of-work';

export type PushedProduct = ProductPush & { id: string };

async function saveProducts({ db }: UnitOfWork, products: PushedProduct[]): Promise<void> {
  const rows = products.map((product) => ({
    ...product,
    variants: undefined,
    lowestPaise: Math.min(...product.variants.map(({ pricePaise }) => pricePaise)),
    terms: termsOf(product).join(' '),
  }));
  await sql`
    insert into products (id, name, brand, species, category, life_stage, description, images, popularity,
                          retired, lowest_paise, terms)
    select * from json_to_recordset(${JSON.stringify(rows)}) as pushed (
      id text, name text, brand text, species text[], category text, "lifeStage" text, description text,
      images text[], popularity int, retired boolean, "lowestPaise" int, terms tsvector)
    on conflict (id) do update set
      name = excluded.name, brand = excluded.brand, species = excluded.species, category = excluded.category,
      life_stage = excluded.life_stage, description = excluded.description, images = excluded.images,
      popularity = excluded.popularity, retired = excluded.retired, lowest_paise = excluded.lowest_paise,
      terms = excluded.terms`.execute(db);
}

async function saveVariants({ db }: UnitOfWork, products: PushedProduct[]): Promise<void> {
  const pushed = products.flatMap(({ id, variants }) =>
    variants.map((variant, index) => ({ ...variant, productId: id, index })),
  );
  const skus = pushed.map(({ sku }) => sku);
  const ids = products.map(({ id }) => id);
  const { rows } = await sql<{ sku: string; productId: string; onShelf: number }>`
    select sku, product_id, on_shelf from variants where sku = any (${skus}) or product_id = any (${ids})
    order by sku for no key update`.execute(db);
  const known = new Map(rows.map((row) => [row.sku, row]));

  const clashes = pushed.flatMap(({ sku, productId, index }): [string, string][] => {
    const holder = known.get(sku)?.productId ?? productId;
    return holder === productId
      ? []
      : [[`variants.${index}.sku`, `SKU ${sku} belongs to product ${holder}.`]];
  });
  if (clashes.length > 0) throw invalid(clashes);

  await sql`update variants set retired = true where product_id = any (${ids}) and sku <> all (${skus})`.execute(
    db,
  );
  const counted = pushed.map((row) => ({ ...row, stock: row.stock ?? known.get(row.sku)?.onShelf ?? 0 }));
  await sql`
    insert into variants (sku, product_id, label, price_paise, mrp_paise, on_shelf, retired)
    select *, false from json_to_recordset(${JSON.stringify(counted)}) as pushed (
      sku text, "productId" text, label text, "pricePaise" int, "mrpPaise" int, stock int)
    on conflict (sku) do update set
      label = excluded.label, price_paise = excluded.price_paise, mrp_paise = excluded.mrp_paise,
      on_shelf = excluded.on_shelf, retired = false`.execute(db);
}

/** Creates or replaces products. A variant that is left out is retired, since orders may name it. */
export async function putProducts(unit: UnitOfWork, products: PushedProduct[]): Promise<void> {
  // One push at a time, so that two products cannot both claim a new SKU.
  await lockName(unit, 'catalogue');
  await saveProducts(unit, products);
  await saveVariants(unit, products);
  await sql`select learn_words(${[...new Set(products.flatMap(wordsOf))]})`.execute(unit.db);
}

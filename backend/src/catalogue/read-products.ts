import type { Product } from '@pet-clinic/contracts/catalogue';
import { sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import { notFound } from '../common/refusal';

/** The products that are on sale, in the order of `ids`. */
export async function readProducts({ db, now }: Snapshot, ids: string[]): Promise<Product[]> {
  const { rows } = await sql<Product>`
    select id, name, brand, species, category, life_stage, description, images,
      (select json_agg(json_build_object('sku', sku, 'label', label, 'pricePaise', price_paise,
                'mrpPaise', mrp_paise, 'stock', sellable_units(sku, ${now})) order by price_paise, sku)
       from variants where product_id = products.id and not variants.retired) as variants
    from products where id = any (${ids}) and not retired`.execute(db);
  return rows.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

export async function readProduct(snapshot: Snapshot, id: string): Promise<Product> {
  const [product] = await readProducts(snapshot, [id]);
  if (!product) throw notFound('product');
  return product;
}

import type { Collection } from '@pet-clinic/contracts/catalogue';
import type { CollectionPush } from '@pet-clinic/contracts/catalogue-push';
import { sql } from 'kysely';

import { readProducts } from './read-products';
import type { Snapshot } from '../common/backend';
import { invalid } from '../common/refusal';

const PREVIEW_SIZE = 8;

export async function putCollection({ db }: Snapshot, id: string, collection: CollectionPush): Promise<void> {
  const { rows: unknown } = await sql<{ id: string }>`
    select id from unnest(${collection.productIds}::text[]) pushed (id)
    where not exists (select from products where products.id = pushed.id)`.execute(db);
  if (unknown[0]) throw invalid({ productIds: `No product has the id ${unknown[0].id}. Push it first.` });

  await db
    .insertInto('collections')
    .values({ id, ...collection })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(collection))
    .execute();
}

/** A collection with nothing on sale is left out. */
export async function listCollections(snapshot: Snapshot): Promise<Collection[]> {
  const { rows } = await sql<Omit<Collection, 'products'> & { previewIds: string[] }>`
    select id, name, description, array(
      select products.id::text from unnest(product_ids) with ordinality listed (id, place)
      join products on products.id = listed.id and not products.retired
      order by place limit ${sql.lit(PREVIEW_SIZE)}) as preview_ids
    from collections where not retired order by position, id`.execute(snapshot.db);
  const products = await readProducts(
    snapshot,
    rows.flatMap(({ previewIds }) => previewIds),
  );
  const byId = new Map(products.map((product) => [product.id, product]));
  return rows
    .map(({ previewIds, ...collection }) => ({
      ...collection,
      products: previewIds.flatMap((id) => byId.get(id) ?? []),
    }))
    .filter((collection) => collection.products.length > 0);
}

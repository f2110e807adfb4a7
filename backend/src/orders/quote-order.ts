import { deliveryFee, deliveryPromise } from '@pet-clinic/contracts/delivery';
import type { OrderQuoteRequest, ShopQuote, WantedLine } from '@pet-clinic/contracts/orders';
import { sql } from 'kysely';

import { requireStock } from './stock';
import type { Snapshot } from '../common/backend';
import { requireAddress, requireServed } from '../delivery';

export async function priceLines(
  snapshot: Snapshot,
  userId: string,
  wanted: WantedLine[],
): Promise<ShopQuote> {
  const { db, now } = snapshot;
  await requireStock(snapshot, wanted);
  const { rows: lines } = await sql<ShopQuote['lines'][number]>`
    select variant.sku, variant.product_id, product.name, variant.label, product.images[1] as image, line.qty,
      variant.price_paise as unit_paise, sellable_units(variant.sku, ${now}) as available,
      member_discount(${userId}, product.category, variant.price_paise::bigint * line.qty, ${now}) as discount_paise
    from unnest(${wanted.map((line) => line.sku)}::id[], ${wanted.map((line) => line.qty)}::int[])
      with ordinality as line (sku, qty, position)
    join variants variant using (sku) join products product on product.id = variant.product_id
    order by line.position`.execute(db);

  const subtotalPaise = lines.reduce((sum, line) => sum + line.unitPaise * line.qty, 0);
  const discountPaise = lines.reduce((sum, line) => sum + line.discountPaise, 0);
  const deliveryPaise = deliveryFee(subtotalPaise);
  return {
    lines,
    subtotalPaise,
    discountPaise,
    deliveryPaise,
    totalPaise: subtotalPaise - discountPaise + deliveryPaise,
    promisedBy: deliveryPromise(now).toISOString(),
  };
}

/** A cart has a price before it has an address. */
export async function quoteOrder(
  snapshot: Snapshot,
  userId: string,
  { addressId, lines }: OrderQuoteRequest,
): Promise<ShopQuote> {
  if (addressId) await requireServed(snapshot, (await requireAddress(snapshot, userId, addressId)).pincode);
  return priceLines(snapshot, userId, lines);
}

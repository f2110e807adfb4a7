import type { VisitQuote } from '@pet-clinic/contracts/visits';
import { sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import { notFound } from '../common/refusal';

export async function quoteVisit(
  { db, now }: Snapshot,
  userId: string,
  serviceItemId: string,
): Promise<VisitQuote> {
  const discount = sql<number>`member_discount(${userId}, member_discount_category, price_paise, ${now})`;
  const { pricePaise, discountPaise } = await db
    .selectFrom('serviceItems')
    .select(['pricePaise', discount.as('discountPaise')])
    .where('id', '=', serviceItemId)
    .where('retired', '=', false)
    .executeTakeFirstOrThrow(() => notFound('service'));
  return { pricePaise, discountPaise, amountPaise: pricePaise - discountPaise };
}

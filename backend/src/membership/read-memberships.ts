import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { Membership } from '@pet-clinic/contracts/membership';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Snapshot } from '../common/backend';
import type { Tables } from '../common/database/tables';

export function membershipsOf(
  { db, now }: Snapshot,
  userId: string,
): SelectQueryBuilder<Tables, 'memberships', Membership> {
  const status = sql<Membership['status']>`
    case when cancelled then 'cancelled' when ends_on < ${indiaDate(now)} then 'expired' else 'active' end`;
  return db
    .selectFrom('memberships')
    .select(['id', 'userId', 'planId', 'planName', 'discounts', 'startsOn as start', 'endsOn as end'])
    .select(status.as('status'))
    .where('userId', '=', userId);
}

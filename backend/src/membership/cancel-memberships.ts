import { indiaDate } from '@pet-clinic/contracts/india-time';

import type { Events } from '../common/events';
import type { UnitOfWork } from '../common/unit-of-work';

/** Nothing is refunded here, because the app store holds the money. */
export async function cancelMemberships(
  { db, now }: UnitOfWork,
  { userId }: Events['accountDeleted'],
): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ cancelled: true })
    .where('userId', '=', userId)
    .where('endsOn', '>=', indiaDate(now))
    .execute();
}

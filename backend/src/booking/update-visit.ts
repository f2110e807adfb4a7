import type { Visit } from '@pet-clinic/contracts/visits';
import type { Updateable } from 'kysely';

import { requireVisit } from './read-visits';
import type { Tables } from '../common/database/tables';
import type { UnitOfWork } from '../common/unit-of-work';

/** Triggers check the change, move the seats, add to the history and tell the clinic. */
export async function updateVisit(
  unit: UnitOfWork,
  { id, userId }: Visit,
  change: Updateable<Tables['appointments']>,
): Promise<Visit> {
  await unit.db
    .updateTable('appointments')
    .set({ ...change, changedAt: unit.now })
    .where('id', '=', id)
    .execute();
  return requireVisit(unit, userId, id);
}

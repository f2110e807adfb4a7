import { sql } from 'kysely';

import type { UnitOfWork } from '../common/unit-of-work';

/** Answers a function that undoes what the transaction does from here on, and drops the locks that it takes. */
export async function markSavepoint({ db }: UnitOfWork): Promise<() => Promise<unknown>> {
  await sql`savepoint settling`.execute(db);
  return () => sql`rollback to settling`.execute(db);
}

import { HOUR_MS } from '@pet-clinic/contracts/india-time';
import { sql } from 'kysely';

import type { Tables } from './tables';
import type { Job } from '../subject';

/** A job that deletes the rows whose `column` is more than `lifetimeMs` in the past. */
export function forgetOldRows<Name extends keyof Tables>(
  table: Name,
  column: keyof Tables[Name] & string,
  lifetimeMs: number,
): Job {
  return {
    name: `forget old ${table}`,
    everyMs: 6 * HOUR_MS,
    run({ db, clock }) {
      const cutoff = new Date(clock.now().getTime() - lifetimeMs);
      return sql`delete from ${sql.table(table)} where ${sql.ref(column)} < ${cutoff}`.execute(db);
    },
  };
}

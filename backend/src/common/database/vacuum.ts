import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import { sql } from 'kysely';

import type { Job } from '../subject';

/** The embedded database has no background workers to do this. */
export const vacuumEmbedded: Job = {
  name: 'vacuum',
  everyMs: 10 * MINUTE_MS,
  async run({ db }) {
    const { rows } = await sql<{
      name: string;
    }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
    for (const { name } of rows) await sql`vacuum analyze ${sql.id(name)}`.execute(db);
    await sql`checkpoint`.execute(db);
  },
};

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

/**
 * A query keeps the plan made for its table's last known size, and the plan for an empty table reads it whole.
 * Analysing a table has those plans made again.
 */
export const analyseGrownTables: Job = {
  name: 'analyse grown tables',
  everyMs: 5_000,
  async run({ db }) {
    const { rows } = await sql<{ name: string }>`
      select relname as name from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and pg_relation_size(oid) / current_setting('block_size')::int > 2 * relpages + 4`.execute(db);
    for (const { name } of rows) await sql`analyze ${sql.id(name)}`.execute(db);
  },
};

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './tables';
import { MIGRATIONS_DIR } from '../../paths';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations = (await readdir(MIGRATIONS_DIR)).map((file): [string, Migration] => [
    file,
    {
      up: async (db) => void (await sql.raw(await readFile(join(MIGRATIONS_DIR, file), 'utf8')).execute(db)),
    },
  ]);
  return Object.fromEntries(migrations);
}

/** Applies what is new in one transaction, under a lock that makes other starting processes wait. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

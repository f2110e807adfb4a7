import DataLoader from 'dataloader';
import { type Selectable, sql } from 'kysely';

import type { Database, Tables } from '../common/database/tables';

type StoredSession = Selectable<Tables['sessions']> | undefined;

const loaders = new WeakMap<Database, DataLoader<string, StoredSession>>();

async function readSessions(db: Database, tokenHashes: readonly string[]): Promise<StoredSession[]> {
  const found = await db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', sql<string>`any (${tokenHashes})`)
    .execute();
  const byHash = new Map(found.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((hash) => byHash.get(hash));
}

/** Requests that arrive together share one query. Nothing is cached, so a revoked token is dead at once. */
export function findSession(db: Database, tokenHash: string): Promise<StoredSession> {
  const loader =
    loaders.get(db) ??
    new DataLoader((hashes: readonly string[]) => readSessions(db, hashes), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
  loaders.set(db, loader);
  return loader.load(tokenHash);
}

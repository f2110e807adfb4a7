import type { Mode } from '../backend';
import { SetupError } from '../setup-error';
import { migrate } from './migrate';
import { connectWith } from './query-builder';
import type { Database } from './tables';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
}

async function connect({ dataDir, databaseUrl }: StorageSettings): Promise<Database> {
  if (databaseUrl)
    return connectWith({ connectionString: databaseUrl, max: 10, connectionTimeoutMillis: 15_000 });
  // Loaded on demand, so that a server on PostgreSQL does not carry the embedded engine.
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(dataDir);
}

async function claimMode(db: Database, mode: Mode): Promise<void> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (stored.mode !== mode) {
    throw new SetupError(
      `This database holds ${stored.mode} data, so ${mode} mode will not open it. Choose another DATA_DIR or DATABASE_URL.`,
    );
  }
}

export async function openDatabase(settings: StorageSettings, mode?: Mode): Promise<Database> {
  const db = await connect(settings);
  try {
    await migrate(db);
    if (mode) await claimMode(db, mode);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { SetupError } from '../setup-error';

export const embeddedDatabaseDir = (dataDir: string): string => join(dataDir, 'database');

/**
 * Two processes on one embedded database would silently lose rows. The operating system drops this
 * lock when the process ends, however it ends. Answers a function that releases it.
 */
export function lockDataFolder(
  dataDir: string,
  advice = 'Stop it, choose another DATA_DIR, or set DATABASE_URL to share PostgreSQL.',
): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(dataDir, 'lock'), 'a+');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new SetupError(`Another process is using ${dataDir}. ${advice}`);
}

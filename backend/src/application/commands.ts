import { existsSync } from 'node:fs';

import { API_PREFIX } from '@pet-clinic/contracts/common';

import { readSettings, type Settings } from './settings';
import { startDemo } from './start-demo';
import { startLive } from './start-live';
import type { RunningServer } from './start-server';
import { issueKey } from '../clinic-system';
import type { Mode } from '../common/backend';
import { openDatabase } from '../common/database/open';
import { WEB_BUILD_DIR } from '../paths';

const SHUTDOWN_LIMIT_MS = 25_000;

async function stopAndExit({ backend, stop }: RunningServer): Promise<void> {
  setTimeout(() => {
    backend.log.error('Stopped with requests or jobs still under way');
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS);
  await stop();
  // The operator's providers may hold connections open.
  process.exit(0);
}

export async function runServer(mode: Mode, isApiOnly: boolean): Promise<void> {
  const settings = readSettings(process.env, mode);
  const webDir = !isApiOnly && existsSync(WEB_BUILD_DIR) ? WEB_BUILD_DIR : undefined;
  if (mode === 'demo') console.log('Opening the database…');
  const server = await (mode === 'demo' ? startDemo : startLive)(settings, webDir);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stopAndExit(server)));

  const { url } = server;
  // Live mode keeps standard output for its log, which is JSON throughout.
  if (mode === 'live') return console.error(`Live mode is running at ${url}`);
  console.log(
    `The demo${webDir ? '' : "'s API"} is running at ${url}\nAPI reference: ${url}${API_PREFIX}/docs`,
  );
}

export async function printNetworkKey(settings: Settings): Promise<void> {
  const db = await openDatabase(settings);
  const { key } = await issueKey({ db, now: new Date() }, { label: 'Issued from the command line' });
  await db.destroy();
  console.error(
    `This network key for ${settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir} is shown once:`,
  );
  console.log(key);
}

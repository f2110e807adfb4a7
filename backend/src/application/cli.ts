import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { API_PREFIX } from '@pet-clinic/contracts/common';

import { issueKey } from '../clinic-system';
import { openDatabase } from '../common/database/open';
import { Refusal } from '../common/refusal';
import { SetupError } from '../common/setup-error';
import { WEB_BUILD_DIR } from '../paths';
import { readSettings, type Settings } from './settings';
import { startDemo } from './start-demo';

const USAGE = `Usage: pet-clinic <command>

  demo [--api-only]  Run the demo: the API with sample data, and the app's web build
  keys               Issue a network key for the clinics' software

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, SAMPLE_DATA.`;

async function runDemo(settings: Settings, isApiOnly: boolean): Promise<void> {
  const webDir = !isApiOnly && existsSync(WEB_BUILD_DIR) ? WEB_BUILD_DIR : undefined;
  console.log('Opening the database…');
  const { url, stop } = await startDemo(settings, webDir);
  console.log(
    `The demo${webDir ? '' : "'s API"} is running at ${url}\nAPI reference: ${url}${API_PREFIX}/docs`,
  );
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}

async function printNetworkKey(settings: Settings): Promise<void> {
  const db = await openDatabase(settings);
  const { key } = await issueKey({ db, now: new Date() }, { label: 'Issued from the command line' });
  await db.destroy();
  console.error('This network key is shown once:');
  console.log(key);
}

function explain(error: unknown): unknown {
  if (error instanceof Refusal)
    return `The database at DATABASE_URL cannot be reached. ${String(error.cause)}`;
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return 'That port is in use. Choose another with PORT.';
  return error instanceof SetupError || code.startsWith('ERR_PARSE_ARGS') ? message : error;
}

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'api-only': { type: 'boolean', default: false }, help: { type: 'boolean', short: 'h' } },
  });
  const command = positionals.join(' ');
  if (values.help) console.log(USAGE);
  else if (command === 'demo') await runDemo(readSettings(process.env), values['api-only']);
  else if (command === 'keys') await printNetworkKey(readSettings(process.env));
  else throw new SetupError(USAGE);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

import { parseArgs } from 'node:util';

import { printNetworkKey, runServer } from './commands';
import { readSettings } from './settings';
import { Refusal } from '../common/refusal';
import { SetupError } from '../common/setup-error';

const USAGE = `Usage: pet-clinic <command>

  demo [--api-only]   Run the demo: the API with sample data, and the app's web build
  serve [--api-only]  Run live mode, with the providers that PROVIDERS names
  keys                Issue a network key for the clinics' software
  backup <file>       Save the embedded database and the media to a new .tgz file
  restore <file>      Unpack a backup into an empty DATA_DIR

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and those in docs/operations.md.`;

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Choose another with PORT.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
  ENOTFOUND: 'HOST is not an address of this machine.',
};

function explain(error: unknown): unknown {
  if (error instanceof Refusal)
    return `The database at DATABASE_URL cannot be reached. ${String(error.cause)}`;
  const { code = '', message, syscall } = error as NodeJS.ErrnoException;
  const needsNoStack = error instanceof SetupError || syscall || String(code).startsWith('ERR_PARSE_ARGS');
  return LISTEN_PROBLEMS[code] ?? (needsNoStack ? message : error);
}

async function run([command, ...operands]: string[], isApiOnly: boolean): Promise<void> {
  const [file] = operands;
  if (operands.length === 0) {
    if (command === 'demo') return runServer('demo', isApiOnly);
    if (command === 'serve') return runServer('live', isApiOnly);
    if (command === 'keys') return printNetworkKey(readSettings(process.env));
  } else if (file && operands.length === 1 && (command === 'backup' || command === 'restore')) {
    const { backUp, restore } = await import('./backup');
    const settings = readSettings(process.env);
    await (command === 'backup' ? backUp : restore)(settings, file);
    return console.log(
      command === 'backup' ? `Saved ${settings.dataDir} to ${file}` : `Restored ${settings.dataDir}`,
    );
  }
  throw new SetupError(USAGE);
}

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'api-only': { type: 'boolean', default: false }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) console.log(USAGE);
  else await run(positionals, values['api-only']);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

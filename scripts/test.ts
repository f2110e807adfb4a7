import { spawnSync } from 'node:child_process';

import { buildBackend } from './build-backend';
import { buildWeb } from './build-web';
import { findChromium } from './chromium';
import { findPostgresBin } from './postgres-bin';

const failed: string[] = [];
const skipped: string[] = [];

function run(title: string, command: string): void {
  console.log(`\n== ${title}`);
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0) failed.push(title);
}

await buildBackend();
run('Rules, and the API on the embedded database', 'npx vitest run --project contracts --project embedded');

if (findPostgresBin()) {
  run('The API on PostgreSQL', 'npx vitest run --project postgres');
  run('Races and crashes', 'npx vitest run --project proof --maxWorkers 2');
} else {
  skipped.push('the PostgreSQL tests: install it (apt-get install postgresql) or set POSTGRES_BIN');
}

run('Screens under the iOS and Android presets', 'npm test --workspace apps/owner-app');

if (findChromium()) {
  buildWeb();
  run('Browser journeys', 'npx playwright test');
} else {
  skipped.push('the browser journeys: install Chromium (apt-get install chromium) or set CHROMIUM_BIN');
}

for (const reason of skipped) console.log(`Skipped ${reason}.`);
for (const title of failed) console.log(`Failed: ${title}`);
if (failed.length > 0 || (process.env.CI === 'true' && skipped.length > 0)) process.exitCode = 1;

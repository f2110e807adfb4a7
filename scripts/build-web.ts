import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { inRepository, isUpToDate } from './freshness';

const SOURCES = ['src', 'assets', 'public/index.html', 'app.json', 'metro.config.js'].map(
  (path) => `apps/owner-app/${path}`,
);

const WEB_BUILD = inRepository('apps/owner-app/dist');
const COMPRESSIBLE = /\.(m?js|css|svg|ttf|wasm)$/;
// The top quality takes ten times as long, to save a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The server sends these copies as they are, and so spends no time compressing. */
function compress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

export function buildWeb(): void {
  if (isUpToDate(join(WEB_BUILD, 'index.html'), SOURCES)) return;
  console.log("Building the app's web version. The first time takes about a minute…");
  execSync('npx expo export --platform web', {
    cwd: inRepository('apps/owner-app'),
    // This build talks to the server that serves it, whatever address is set for phones.
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: '',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
  compress(WEB_BUILD);
}

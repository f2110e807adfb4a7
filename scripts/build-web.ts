import { execSync } from 'node:child_process';

import { inRepository, isUpToDate } from './freshness';

const SOURCES = ['src', 'assets', 'public', 'app.json'].map((path) => `apps/owner-app/${path}`);

export function buildWeb(): void {
  if (isUpToDate(inRepository('apps/owner-app/dist/index.html'), SOURCES)) return;
  console.log("Building the app's web version. The first time takes about a minute…");
  execSync('npx expo export --platform web', {
    cwd: inRepository('apps/owner-app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

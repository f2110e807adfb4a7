#!/usr/bin/env node
import { existsSync } from 'node:fs';

const command = new URL('dist/cli.js', import.meta.url);

if (existsSync(command)) {
  await import(command);
} else {
  console.error(
    'pet-clinic is not built yet. Run `npm run build` in its folder, or `npm start` for the demo.',
  );
  process.exitCode = 1;
}

import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { build } from 'esbuild';

import { inRepository, isUpToDate } from './freshness';
import manifest from '../package.json' with { type: 'json' };

export const COMMAND_FILE = inRepository('backend/dist/cli.js');

export async function buildBackend(): Promise<void> {
  if (isUpToDate(COMMAND_FILE, ['backend/src', 'backend/examples'])) return;
  const { outputFiles } = await build({
    entryPoints: {
      cli: inRepository('backend/src/application/cli.ts'),
      'example-providers': inRepository('backend/examples/providers.ts'),
    },
    outdir: dirname(COMMAND_FILE),
    alias: { '@pet-clinic/contracts': inRepository('contracts/src') },
    // The rest is bundled, so the libraries behind contracts/ are declared only there.
    external: Object.keys(manifest.dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    write: false,
  });
  await mkdir(dirname(COMMAND_FILE), { recursive: true });
  // Each file appears whole, and the entry last, so several servers can start at once.
  for (const { path, contents } of outputFiles.toReversed()) {
    const unfinished = `${path}.${randomUUID()}`;
    await writeFile(unfinished, contents);
    await rename(unfinished, path);
  }
}

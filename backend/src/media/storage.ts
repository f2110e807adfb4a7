import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import type { Backend } from '../common/backend';
import { syncFolder } from '../common/disk';

export interface FileStorage {
  /** Resolves once the bytes would survive a power cut. */
  write(key: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  read(key: string): Promise<Readable>;
  /** Succeeds also when there is nothing to remove. */
  remove(key: string): Promise<void>;
}

export function storageOf({ dataDir }: Pick<Backend, 'dataDir'>): FileStorage {
  const root = join(dataDir, 'media');
  // A key ends in random hex digits, which spread the files over 256 folders.
  const pathOf = (key: string): string => join(root, key.slice(-2), key);
  return {
    async write(key, chunks) {
      const path = pathOf(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, chunks, { flush: true, mode: 0o600 });
      for (const folder of [dirname(path), root, dataDir]) syncFolder(folder);
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

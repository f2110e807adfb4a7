import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import * as tar from 'tar';

import { embeddedDatabaseDir, lockDataFolder } from '../common/database/data-folder';
import type { StorageSettings } from '../common/database/open';
import { syncFolder, syncTree } from '../common/disk';
import { SetupError } from '../common/setup-error';

/** The database is last, so that a restored database always has its files. */
const PARTS = ['media', 'database'];

const partsIn = (folder: string): string[] => PARTS.filter((part) => existsSync(join(folder, part)));

function requireEmbedded({ databaseUrl }: StorageSettings): void {
  if (!databaseUrl) return;
  throw new SetupError(
    'DATABASE_URL is set, and this command covers only the embedded database. Use pg_dump or pg_restore, and copy DATA_DIR/media.',
  );
}

/** `unfinished` holds the work until it is whole, and is gone afterwards whatever happens. */
async function whileStopped(dataDir: string, unfinished: string, work: () => Promise<void>): Promise<void> {
  const unlock = lockDataFolder(dataDir, 'Stop the server, then run this command again.');
  const tidy = (): Promise<void> => rm(unfinished, { recursive: true, force: true });
  try {
    await tidy().then(work).finally(tidy);
  } finally {
    unlock();
  }
}

export async function backUp(settings: StorageSettings, file: string): Promise<void> {
  const { dataDir } = settings;
  requireEmbedded(settings);
  if (!existsSync(embeddedDatabaseDir(dataDir)))
    throw new SetupError(`${dataDir} holds no database. Check DATA_DIR.`);
  if (!existsSync(dirname(file))) throw new SetupError(`There is no folder ${dirname(file)}.`);

  const unfinished = `${file}.unfinished`;
  await whileStopped(dataDir, unfinished, async () => {
    if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
    await pipeline(
      tar.create({ cwd: dataDir, gzip: true, follow: true, strict: true, portable: true }, partsIn(dataDir)),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
    syncFolder(dirname(file));
  });
}

/** Reads the whole archive, since gzip's checksum is at its end. */
async function requireIntact(file: string): Promise<void> {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  const paths = new Set<string>();
  const reader = tar.list({ strict: true, onReadEntry: ({ path }) => paths.add(path) });
  await pipeline(createReadStream(file), createGunzip(), reader).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? error
      : new SetupError(`${file} is damaged or is not a backup. Nothing was restored.`);
  });
  if (!paths.has('database/global/pg_control')) {
    throw new SetupError(`${file} is not a backup that pet-clinic made. Nothing was restored.`);
  }
}

export async function restore(settings: StorageSettings, file: string): Promise<void> {
  const { dataDir } = settings;
  requireEmbedded(settings);
  await requireIntact(file);

  const unfinished = join(dataDir, 'restore.unfinished');
  await whileStopped(dataDir, unfinished, async () => {
    for (const part of partsIn(dataDir)) {
      if ((await readdir(join(dataDir, part))).length === 0) continue;
      throw new SetupError(`${dataDir} holds data already. Move it aside, or choose another DATA_DIR.`);
    }
    await mkdir(unfinished, { mode: 0o700 });
    tar.extract({ file, cwd: unfinished, strict: true, preserveOwner: false, sync: true });
    syncTree(unfinished);
    for (const part of partsIn(unfinished)) await rename(join(unfinished, part), join(dataDir, part));
    syncFolder(dataDir);
  });
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { TestProject } from 'vitest/node';

import { openDatabase } from '../src/common/database/open';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDataDir?: string;
  }
}

/** Creating an embedded database takes seconds, so each test file starts from a copy of this one. */
export default async function setup(project: TestProject) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-clinic-empty-'));
  await (await openDatabase({ dataDir })).destroy();
  project.provide('emptyDataDir', dataDir);
  return () => rm(dataDir, { recursive: true });
}

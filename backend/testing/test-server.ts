import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { createDatabaseAt } from './postgres';
import { World } from './world';
import { readSettings } from '../src/application/settings';
import { startDemo } from '../src/application/start-demo';
import type { RunningServer } from '../src/application/start-server';

export const TEST_NOW = '2027-03-01T08:00:00+05:30';

/** One server and one fresh database for a test file. */
export function useTestServer({ sampleData = false } = {}) {
  let running: RunningServer;
  let world: World;
  let dataDir: string;

  beforeAll(async () => {
    const clusterUrl = inject('clusterUrl');
    const databaseUrl = clusterUrl && (await createDatabaseAt(clusterUrl));
    dataDir = await mkdtemp(join(tmpdir(), 'pet-clinic-test-'));
    const emptyDataDir = inject('emptyDataDir');
    if (emptyDataDir) await cp(emptyDataDir, dataDir, { recursive: true });
    running = await startDemo({ ...readSettings({}), port: 0, dataDir, databaseUrl, sampleData });
    world = new World(running.url);
  });
  beforeEach(() => world.setNow(TEST_NOW));
  afterAll(async () => {
    await running.stop();
    await rm(dataDir, { recursive: true });
  });

  return {
    get world() {
      return world;
    },
    get backend() {
      return running.backend;
    },
    /** Runs every scheduled job once, at the demo clock's time. */
    async runJobs() {
      const { backend } = running;
      for (const job of backend.subjects.flatMap((subject) => subject.jobs ?? [])) await job.run(backend);
    },
    get db() {
      return running.backend.db;
    },
  };
}

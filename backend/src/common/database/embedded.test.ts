import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, inject, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from './open';

test.skipIf(inject('clusterUrl'))(
  'the embedded database syncs commits, has one user and keeps its mode',
  async () => {
    const dataDir = fs.mkdtempSync(join(tmpdir(), 'pet-clinic-embedded-'));
    onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
    const db = await openDatabase({ dataDir }, 'demo');

    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    await sql`update installation set mode = mode`.execute(db);
    const syncs = fsync.mock.calls.length;
    fsync.mockRestore();
    syncBuiltinESMExports();
    expect(syncs).toBeGreaterThan(0);

    await expect(openDatabase({ dataDir }, 'demo')).rejects.toThrow('Another process is using');
    await db.destroy();
    await expect(openDatabase({ dataDir }, 'live')).rejects.toThrow('holds demo data');
  },
);

import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, inject, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from './open';
import { analyseGrownTables, vacuumEmbedded } from './vacuum';
import type { Backend } from '../backend';

test.skipIf(inject('clusterUrl'))(
  'the embedded database syncs commits, replans as tables grow, has one user and keeps its mode',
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

    const lookUpPlan = async () => JSON.stringify((await sql`explain execute look_up`.execute(db)).rows);
    await vacuumEmbedded.run({ db } as Backend);
    await sql`prepare look_up as select * from users where id = '7'`.execute(db);
    await lookUpPlan();
    await sql`insert into users (id, phone, created_at) select n, n, now() from generate_series(1, 3000) n`.execute(
      db,
    );
    expect(await lookUpPlan()).toContain('Seq Scan');
    await analyseGrownTables.run({ db } as Backend);
    expect(await lookUpPlan()).toContain('users_pkey');

    await expect(openDatabase({ dataDir }, 'demo')).rejects.toThrow('Another process is using');
    await db.destroy();
    await expect(openDatabase({ dataDir }, 'live')).rejects.toThrow('holds demo data');
  },
);

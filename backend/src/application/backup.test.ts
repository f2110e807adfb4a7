import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as tar from 'tar';
import { expect, inject, onTestFinished, test } from 'vitest';

import { backUp, restore } from './backup';
import { readSettings } from './settings';
import { startDemo } from './start-demo';
import { PNG } from '../../testing/files';
import { runCommand, startServerProcess } from '../../testing/server-process';
import { clientFor, ok, World } from '../../testing/world';
import { openDatabase } from '../common/database/open';

test.skipIf(inject('clusterUrl'))(
  'a backup brings back the data, the files and the mode, and spoils nothing',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'pet-clinic-backup-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const [first, second, archive, bad] = ['first', 'second', 'saved.tgz', 'bad.tgz'].map((name) =>
      join(folder, name),
    );

    const original = await startServerProcess({ DATA_DIR: first, SAMPLE_DATA: 'off' });
    onTestFinished(async () => void (await original.kill()));
    const world = new World(original.url);
    const owner = await world.owner();
    const pet = await world.pet(owner, { photoKey: await world.upload(owner, PNG) });
    await expect(backUp({ dataDir: first }, archive)).rejects.toThrow('Stop the server');
    await expect(backUp({ dataDir: second }, archive)).rejects.toThrow('holds no database');
    await expect(backUp({ dataDir: first, databaseUrl: 'postgres://' }, archive)).rejects.toThrow('pg_dump');
    expect(readdirSync(folder)).toEqual(['first']);

    // A backup after a crash must hold every acknowledged write too.
    await original.kill();
    expect(await runCommand({ DATA_DIR: first }, 'backup', archive)).toMatchObject({ status: 0 });
    expect(statSync(archive).mode & 0o077).toBe(0);
    const bytes = readFileSync(archive);
    await expect(backUp({ dataDir: first }, archive)).rejects.toThrow('exists already');
    await expect(restore({ dataDir: first }, archive)).rejects.toThrow('holds data already');
    expect(readdirSync(first)).toEqual(['database', 'lock', 'media']);
    expect(readFileSync(archive).equals(bytes)).toBe(true);

    const flipped = Buffer.from(bytes);
    flipped[bytes.length >> 1] ^= 1;
    for (const damaged of [bytes.subarray(0, -4), bytes.subarray(0, 9999), flipped, 'text', '']) {
      writeFileSync(bad, damaged);
      await expect(restore({ dataDir: second }, bad)).rejects.toThrow('is damaged');
    }
    await tar.create({ file: bad, cwd: first, gzip: true }, ['media']);
    await expect(restore({ dataDir: second }, bad)).rejects.toThrow('not a backup that pet-clinic made');
    expect(existsSync(second)).toBe(false);

    expect(await runCommand({ DATA_DIR: second }, 'restore', archive)).toMatchObject({ status: 0 });
    await expect(openDatabase({ dataDir: second }, 'live')).rejects.toThrow('holds demo data');
    const restored = await startDemo(readSettings({ PORT: '0', DATA_DIR: second, SAMPLE_DATA: 'off' }));
    onTestFinished(restored.stop);
    const sameOwner = clientFor(`${restored.url}/api/v1`, owner.token);
    expect(ok(await sameOwner.get('/pets')).items).toEqual([pet]);
    expect((await new World(restored.url).download(pet.photoKey, sameOwner)).bytes).toEqual(PNG);
  },
);

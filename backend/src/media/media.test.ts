import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';

import { FILE_PROBLEMS, MAX_ACCOUNT_BYTES, MAX_FILE_BYTES } from '@pet-clinic/contracts/media';
import { describe, expect, test, vi } from 'vitest';

import { describeFiles, type FileHolder, holdFiles, releaseFiles, storeFile, type Uploader } from '.';
import { storageOf } from './storage';
import { fileForm, JPEG, PDF, pdfOfSize, PNG } from '../../testing/files';
import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';
import { snapshotOf } from '../common/backend';
import { transact } from '../common/unit-of-work';

const server = useTestServer();
const NETWORK = { clinicId: null };

const onDisk = () =>
  readdirSync(server.backend.dataDir, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.startsWith('media') && path.length > 'media/00'.length)
    .map((path) => path.slice('media/00/'.length))
    .sort();
const everything = async () => [
  onDisk(),
  await server.db.selectFrom('files').select('key').orderBy('key').execute(),
];
const statusOf = async (...args: Parameters<typeof server.world.download>) =>
  (await server.world.download(...args)).status;
const hold = (holder: FileHolder, keys: string[], by: Uploader) =>
  transact(server.backend, (unit) => holdFiles(unit, holder, keys, by));

async function runJobsAfter(days: number, minutes = 0) {
  await server.world.setNow(new Date(Date.parse(TEST_NOW) + (days * 1440 + minutes) * 60_000).toISOString());
  await Promise.all([server.runJobs(), server.runJobs()]);
}

describe('uploading', () => {
  // Cameras put a large colour profile before a PNG's pixels.
  const profile = Buffer.concat([Buffer.from('0000200069434350', 'hex')], 8 + 0x2000 + 4);
  const pngWithProfile = Buffer.concat([PNG.subarray(0, 33), profile, PNG.subarray(33)]);

  test.each(
    [
      ['a JPEG', JPEG, 'image/jpeg', 'inline'],
      ['a PNG', pngWithProfile, 'image/png', 'inline'],
      ['a PDF of exactly 10 MB', pdfOfSize(10_485_760), 'application/pdf', 'attachment'],
    ].map(([name, bytes, type, disposition]) => ({ name, bytes: bytes as Buffer, type, disposition })),
  )('$name is typed by its bytes, and only its owner reads it back', async ({ bytes, type, disposition }) => {
    const { world } = server;
    const owner = await world.owner();
    const { status, body } = await owner.post('/media', fileForm(bytes, '../page.html', 'text/html'));
    expect([status, body.contentType, body.sizeBytes]).toEqual([201, type, bytes.length]);

    const file = await world.download(body.key, owner);
    expect(file.bytes.equals(bytes)).toBe(true);
    expect(Object.fromEntries(file.headers)).toMatchObject({
      'content-type': type,
      'content-disposition': expect.stringMatching(`^${disposition}; filename="${body.key}`),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect([await statusOf(body.key, await world.owner()), await statusOf(body.key)]).toEqual([404, 401]);
  });

  test('each kind of bad file gets its own message, and leaves nothing', async () => {
    const before = await everything();
    for (const client of [await server.world.owner(), await server.world.key()]) {
      for (const [bytes, status, code] of [
        [Buffer.alloc(0), 422, 'empty_file'],
        [pdfOfSize(10_485_761), 413, 'file_too_large'],
        [pdfOfSize(3 * MAX_FILE_BYTES), 413, 'file_too_large'],
        [Buffer.from('<svg onload="alert(1)"/>'), 415, 'unsupported_file'],
        [Buffer.from('GIF89a'), 415, 'unsupported_file'],
      ] as const) {
        const reply = await client.post('/media', fileForm(bytes, 'scan.pdf', 'application/pdf'));
        expect(reply).toMatchObject({ status, body: { code, message: FILE_PROBLEMS[code] } });
      }
      const misnamed = new FormData();
      misnamed.set('photo', new Blob([PNG]));
      for (const body of [misnamed, new FormData(), { file: 'text' }, undefined]) {
        expect((await client.post('/media', body)).body.fields.file).toMatch('multipart field');
      }
    }
    expect(await everything()).toEqual(before);
  });

  test('an upload that is cut off leaves nothing', async () => {
    const { token } = await server.world.owner();
    const before = await everything();
    const upload = request(`${server.world.url}/api/v1/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' },
    }).on('error', () => {});
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    upload.write(pdfOfSize(100_000));
    await vi.waitUntil(() => onDisk().length > before[0]!.length, 20_000);
    upload.destroy();
    await vi.waitFor(async () => expect(await everything()).toEqual(before), 20_000);
  });

  test('repeats of one request store one file, until that file is cleaned up', async () => {
    const owner = await server.world.owner();
    const send = (bytes: Buffer) => owner.post('/media', fileForm(bytes), { 'idempotency-key': 'scan' });
    const count = onDisk().length;
    const keys = (await Promise.all([send(PNG), send(PNG), send(PNG)])).map((reply) => ok(reply).key);
    expect(new Set(keys).size).toBe(1);
    expect((await send(JPEG)).body.code).toBe('idempotency_mismatch');
    expect(onDisk()).toHaveLength(count + 1);

    await runJobsAfter(7);
    const stale = await owner.post('/pets', { name: 'Bruno', species: 'dog', photoKey: keys[0] });
    expect(stale).toMatchObject({ status: 422, body: { code: 'unknown_file', keys: [keys[0]] } });
    await server.world.pet(owner, { photoKey: ok(await send(PNG)).key });
  });

  test('an account holds 2 GB, also when uploads cross', async () => {
    const owner = await server.world.owner();
    const key = await server.world.upload(owner);
    await server.db
      .updateTable('files')
      .set({ sizeBytes: MAX_ACCOUNT_BYTES - PDF.length })
      .where('key', '=', key)
      .execute();
    const count = onDisk().length;
    const replies = await Promise.all([1, 2, 3].map(() => owner.post('/media', fileForm(PDF))));
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 422, 422]);
    expect(replies.find((reply) => reply.status === 422)?.body).toMatchObject({
      code: 'limit_reached',
      message: expect.stringContaining('2 GB'),
    });
    expect(onDisk()).toHaveLength(count + 1);
  });
});

describe('attaching', () => {
  test("a pet's photo is its owner's own picture, and is hidden once replaced or its pet deleted", async () => {
    const { world } = server;
    const owner = await world.owner();
    const [first, second] = [await world.upload(owner, PNG), await world.upload(owner, JPEG)];
    const pet = await world.pet(owner, { photoKey: first });

    const refusalOf = async (photoKey: string) => (await owner.patch(`/pets/${pet.id}`, { photoKey })).body;
    expect((await refusalOf(await world.upload(await world.owner(), PNG))).code).toBe('unknown_file');
    expect((await refusalOf(await world.upload(owner, PDF))).fields.photoKey).toMatch('JPEG or PNG');
    expect(ok(await owner.get(`/pets/${pet.id}`)).photoKey).toBe(first);
    expect(await statusOf(first, owner)).toBe(200);

    ok(await owner.patch(`/pets/${pet.id}`, { photoKey: second }));
    expect([await statusOf(first, owner), await statusOf(second, owner)]).toEqual([404, 200]);
    ok(await owner.delete(`/pets/${pet.id}`));
    expect(await statusOf(second, owner)).toBe(404);
  });

  test("a clinic's file reaches the pet's owner, and no other clinic can attach it", async () => {
    const { world } = server;
    const [owner, clinic] = [await world.owner(), await world.clinic()];
    const record = { type: 'record', id: 'x-ray', petId: (await world.pet(owner)).id } as const;
    const key = await world.upload(await world.key(clinic.id));
    for (const by of [{ clinicId: 'other' }, NETWORK, { userId: owner.user.id }]) {
      await expect(hold(record, [key], by)).rejects.toMatchObject({ code: 'unknown_file' });
    }
    expect(await statusOf(key, owner)).toBe(404);

    await hold(record, [key], { clinicId: clinic.id });
    await hold(record, [key, await world.upload(await world.key())], NETWORK);
    expect([await statusOf(key, owner), await statusOf(key, await world.owner())]).toEqual([200, 404]);
    await transact(server.backend, (unit) => releaseFiles(unit, record));
    expect(await statusOf(key, owner)).toBe(404);
  });

  test('a product picture is public and cacheable', async () => {
    const key = await transact(server.backend, (unit) => storeFile(unit, server.backend, NETWORK, PNG));
    expect(await statusOf(key)).toBe(401);
    await hold({ type: 'product', id: 'kibble' }, [key], NETWORK);
    const { bytes, headers } = await server.world.download(key);
    expect([bytes, headers.get('cache-control')]).toEqual([PNG, 'public, max-age=31536000, immutable']);
    expect([...(await describeFiles(snapshotOf(server.backend), [key, 'missing'])).values()]).toEqual([
      { key, contentType: 'image/png', sizeBytes: PNG.length },
    ]);
  });
});

describe('cleaning up', () => {
  test('a file goes 7 days after its last use, as does what a crash left', async () => {
    const { world, db } = server;
    const owner = await world.owner();
    const [loose, shared, dropped] = [
      await world.upload(owner),
      await world.upload(owner, PNG),
      await world.upload(owner, PNG),
    ];
    await world.pet(owner, { photoKey: shared });
    const pets = [
      await world.pet(owner, { photoKey: shared }),
      await world.pet(owner, { photoKey: dropped }),
    ];
    for (const state of ['arriving', 'discarded'] as const) {
      await db
        .insertInto('files')
        .values({ key: state, uploader: 'network', state, unusedSince: TEST_NOW })
        .execute();
      await storageOf(server.backend).write(state, Readable.from([PDF]));
    }
    const all = [loose, shared, dropped, 'arriving', 'discarded'];
    const left = () => all.filter((key) => onDisk().includes(key));

    await runJobsAfter(7, -1);
    expect(left()).toEqual(all);
    for (const pet of pets) ok(await owner.patch(`/pets/${pet.id}`, { photoKey: null }));
    await runJobsAfter(7);
    expect(left()).toEqual([shared, dropped]);
    await runJobsAfter(14);
    expect(left()).toEqual([shared]);
  });

  test('a file that is attached during the clean-up is either kept whole or refused', async () => {
    const { world } = server;
    const owner = await world.owner();
    const keys = await Promise.all(Array.from({ length: 12 }, () => world.upload(owner, PNG)));
    await world.setNow('2027-03-09T08:00:00+05:30');
    const attach = (photoKey: string) => owner.post('/pets', { name: 'Bruno', species: 'dog', photoKey });
    const attaching = keys.map(attach);
    await Promise.race(attaching);
    await server.runJobs();
    for (const [index, { status, body }] of (await Promise.all(attaching)).entries()) {
      const isKept = onDisk().includes(keys[index]!);
      expect([status, body.code]).toEqual(isKept ? [201, undefined] : [422, 'unknown_file']);
    }
  });

  test("30 days after an account's deletion, none of its files is on disk", async () => {
    const { world } = server;
    const [owner, neighbour] = [await world.owner(), await world.owner()];
    const upload = (client = owner) => world.upload(client, PNG);
    const [loose, photo, formerPhoto, kept] = [
      await upload(),
      await upload(),
      await upload(),
      await upload(neighbour),
    ];
    const report = await world.upload(await world.key());
    const pet = await world.pet(owner, { photoKey: photo });
    await hold({ type: 'record', id: 'report', petId: pet.id }, [report], NETWORK);
    ok(await owner.delete(`/pets/${(await world.pet(owner, { photoKey: formerPhoto })).id}`));
    await world.pet(neighbour, { photoKey: kept });
    const all = [loose, photo, formerPhoto, report, kept];
    expect(onDisk()).toEqual(expect.arrayContaining(all));

    ok(await owner.delete('/me'));
    await runJobsAfter(30);
    expect(all.filter((key) => onDisk().includes(key))).toEqual([kept]);
  });
});

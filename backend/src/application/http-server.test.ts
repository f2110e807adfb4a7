import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import pg from 'pg';
import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest';

import { buildHttpServer } from './http-server';
import { readSettings } from './settings';
import { startDemo } from './start-demo';
import type { RunningServer } from './start-server';
import { createDatabaseAt } from '../../testing/postgres';
import { ok, World } from '../../testing/world';

const SCRIPT = '/_expo/static/entry-0a1b.js';
const LIMITS = { RATE_LIMIT_ADDRESS: '6', RATE_LIMIT_ACCOUNT: '3', RATE_LIMIT_CODES: '2' };
const folder = mkdtempSync(join(tmpdir(), 'pet-clinic-http-'));
const clusterUrl = inject('clusterUrl');
let databaseUrl: string | undefined;
let server: RunningServer;
let world: World;

beforeAll(async () => {
  const webDir = join(folder, 'web');
  mkdirSync(join(webDir, '_expo/static'), { recursive: true });
  writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(join(webDir, SCRIPT), 'start()');
  writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('start()'));
  databaseUrl = clusterUrl && (await createDatabaseAt(clusterUrl));
  const env = {
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: databaseUrl,
    SAMPLE_DATA: 'off',
    LOG_LEVEL: 'silent',
  };
  server = await startDemo(readSettings({ ...env, ...LIMITS, TRUST_PROXY: 'loopback' }), webDir);
  world = new World(server.url);
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

/** The header that a proxy on this machine would add. */
const from = (address: string) => ({ 'x-forwarded-for': address });

async function statusesOf(times: number, call: (turn: number) => Promise<{ status: number }>) {
  const statuses = [];
  for (let turn = 0; turn < times; turn++) statuses.push((await call(turn)).status);
  return statuses.join();
}

test('an account is limited wherever it calls from, and its neighbour is not', async () => {
  const [busy, neighbour] = [await world.owner(), await world.owner()];
  expect(await statusesOf(4, (turn) => busy.get('/pets', undefined, from(`192.0.2.${turn}`)))).toBe(
    '200,200,200,429',
  );
  const refused = await busy.post('/pets', { name: 'Bruno', species: 'dog' }, from('192.0.2.1'));
  expect(refused.body).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: Number(refused.headers.get('retry-after')),
  });
  expect(ok(await busy.get('/pets')).items).toEqual([]);
  ok(await neighbour.get('/pets', undefined, from('192.0.2.1')));
});

test('an address is limited, more tightly for codes, but not on loopback in the demo or with a good key', async () => {
  const { api } = world;
  const claiming = (turn: number) => from(`203.0.113.${turn}, 198.51.100.1`);
  expect(await statusesOf(7, (turn) => api.get('/clinics', undefined, claiming(turn)))).toMatch(
    /^(200,){6}429$/,
  );
  expect(await statusesOf(7, (turn) => api.get('/me', undefined, from(`2001:db8::${turn}`)))).toMatch(
    /^(401,){6}429$/,
  );
  expect(await statusesOf(7, () => api.get('/clinics'))).not.toContain('429');
  const key = await world.key();
  expect(await statusesOf(7, () => key.get('/keys', undefined, from('198.51.100.2')))).toMatch(
    /^(200,?){7}$/,
  );

  const askCode = (turn: number, address: string) =>
    api.post('/auth/otp', { phone: `980000000${turn}` }, from(address));
  expect(await statusesOf(3, (turn) => askCode(turn, '198.51.100.3'))).toBe('200,200,429');
  // Had the refused request sent a code, this one would have to wait.
  ok(await askCode(2, '198.51.100.4'));
});

test('by default no forwarded address is believed, and live mode spares neither loopback nor its origins', async () => {
  const settings = readSettings({ ...LIMITS, ALLOWED_ORIGINS: 'https://app.example.com' });
  const app = await buildHttpServer({ ...server.backend, mode: 'live' }, settings, {});
  const call = (headers: Record<string, string>) => app.inject({ url: '/api/v1/health', headers });
  const allowedFor = async (origin: string) =>
    (await call({ origin })).headers['access-control-allow-origin'];
  expect(await allowedFor('https://app.example.com')).toBe('https://app.example.com');
  expect(await allowedFor('http://localhost:8081')).toBeUndefined();
  const claim = async (turn: number) => ({ status: (await call(from(`192.0.2.${turn}`))).statusCode });
  expect(await statusesOf(5, claim)).toBe('200,200,200,200,429');
  await app.close();
});

test('replies carry their security and caching headers', async () => {
  const headersOf = async (path: string, init?: RequestInit) =>
    Object.fromEntries((await fetch(server.url + path, init)).headers);
  const unstored = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
  for (const path of ['/api/v1/clinics', '/api/v1/missing', '/_expo/static/old.js']) {
    expect(await headersOf(path)).toMatchObject(unstored);
  }
  for (const path of ['/', '/pets/1', '/api/v1/docs']) {
    expect(await headersOf(path)).toMatchObject({
      'cache-control': 'no-cache',
      'content-type': expect.stringContaining('text/html'),
      'content-security-policy': expect.stringMatching(/default-src 'self'/),
      'x-frame-options': 'SAMEORIGIN',
    });
  }
  expect(await headersOf(SCRIPT, { headers: { 'accept-encoding': 'gzip, br' } })).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'br',
    vary: 'accept-encoding',
  });
  expect(await (await fetch(server.url + SCRIPT, { headers: { 'accept-encoding': 'gzip' } })).text()).toBe(
    'start()',
  );

  const headers = { origin: 'http://localhost:8081', 'access-control-request-headers': 'authorization' };
  expect(await headersOf('/api/v1/pets', { method: 'OPTIONS', headers })).toMatchObject({
    'access-control-allow-origin': headers.origin,
    'access-control-allow-headers': 'authorization',
  });
});

test.runIf(clusterUrl)('health follows the database down and up again', async () => {
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  const name = new URL(databaseUrl!).pathname.slice(1);
  const health = async () => (await world.api.get('/health')).status;
  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
    name,
  ]);
  expect(await health()).toBe(503);
  await admin.query(`alter database ${name} allow_connections true`);
  await admin.end();
  await vi.waitFor(async () => expect(await health()).toBe(200), 20_000);
});

test.each([
  [{ PORT: '80.5' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ RATE_LIMIT_CODES: '0' }, 'RATE_LIMIT_CODES must be a whole number from 1'],
  [{ TRUST_PROXY: 'true' }, "TRUST_PROXY must list your own proxies'"],
  [{ TRUST_PROXY: '10.0.0.0/8, 0.0.0.0/0' }, "TRUST_PROXY must list your own proxies'"],
  [{ ALLOWED_ORIGINS: 'https://app.example.com/' }, 'no path or final slash'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of info, warn'],
  [{ SELLER_GSTIN: '00SAMPL0000E0Z0 (sample)' }, 'SELLER_GSTIN must be a GSTIN'],
])('the setting %o is refused by name', (env, message) => {
  expect(() => readSettings(env, 'live')).toThrow(message);
});

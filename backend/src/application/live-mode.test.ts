import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';

import { indiaDate } from '@pet-clinic/contracts/india-time';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';

import { describeError } from './log';
import { readSettings } from './settings';
import { startLive } from './start-live';
import { COMMAND_FILE } from '../../../scripts/build-backend';
import { createDatabaseAt } from '../../testing/postgres';
import { runCommand, startServerProcess } from '../../testing/server-process';
import { at, clientFor, ok, World } from '../../testing/world';

const PHONE = '+919812345678';
const PLAN = { name: 'Care', durationDays: 30, pricePaise: 99_900, discounts: { grooming: 10 } };
const PURCHASE = { planId: 'care', receipt: 'demo:receipt' };
const folder = mkdtempSync(join(tmpdir(), 'pet-clinic-live-'));
const env: Record<string, string> = {
  DATA_DIR: join(folder, 'data'),
  PROVIDERS: join(dirname(COMMAND_FILE), 'example-providers.js'),
  SELLER_NAME: 'Test Clinics',
  SELLER_ADDRESS: '1 Test Road, Pune',
  SELLER_GSTIN: '27 aaaaa 0000 a1z5',
  RELAY_TOKEN: 'relay-secret',
};

/** Stands for the operator's own service, which the example providers call. */
const relayed: any[] = [];
let answer: (call: any) => unknown = () => ({});
const relay = createServer(async (request, reply) => {
  const call = { ...((await json(request)) as object), authorization: request.headers.authorization };
  relayed.push(call);
  const body = await answer(call);
  reply.writeHead(body ? 200 : 500).end(JSON.stringify(body));
});
let networkKey: string;

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  env.RELAY_CODES_URL = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const clusterUrl = inject('clusterUrl');
  if (clusterUrl) env.DATABASE_URL = await createDatabaseAt(clusterUrl);
  networkKey = (await runCommand(env, 'keys')).stdout.trim();
});
afterAll(() => {
  relay.close();
  rmSync(folder, { recursive: true });
});

async function serve(extra = {}) {
  const server = await startServerProcess({ ...env, ...extra }, 'serve');
  onTestFinished(async () => void (await server.kill()));
  const world = new World(server.url);
  world.key = async () => clientFor(`${server.url}/api/v1/clinic-system`, networkKey);
  const signIn = async (phone: string) => {
    expect(ok(await world.api.post('/auth/otp', { phone }))).toEqual({ resendAfterSeconds: 30 });
    const { code } = relayed.findLast((call) => call.phone === phone);
    const { token } = ok(await world.api.post('/auth/verify', { phone, code }));
    return { ...clientFor(`${server.url}/api/v1`, token), code };
  };
  return { ...server, world, signIn };
}

async function bookable(world: World, owner: Parameters<World['pet']>[0]) {
  const date = indiaDate(new Date(Date.now() + 3 * 86_400_000));
  const [clinic, service, pet] = [await world.clinic(), await world.service(), await world.pet(owner)];
  ok(await world.slots(clinic.id, date, [['10:00', 1]]));
  return { clinicId: clinic.id, serviceItemId: service.id, petId: pet.id, start: at(date, '10:00') };
}

test('a start without a code sender or a seller is refused with the reason, and makes no database', async () => {
  const DATA_DIR = join(folder, 'unused');
  const { status, stderr } = await runCommand({ DATA_DIR }, 'serve');
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /PROVIDERS .*no owner could sign in[^]*SELLER_NAME[^]*SELLER_ADDRESS[^]*SELLER_GSTIN/,
  );

  for (const [index, [source, reason]] of [
    ['export const other = 1', 'exports no codeSender'],
    ['export const codeSender = {}', 'has no send function'],
    [
      'export default { codeSender: { send() {} }, paymentGateway: { charge() {} } }',
      'has no refund function',
    ],
    ['throw new Error("No API key")', 'No API key'],
  ].entries()) {
    const PROVIDERS = join(folder, `providers-${index}.mjs`);
    writeFileSync(PROVIDERS, source);
    await expect(startLive(readSettings({ ...env, DATA_DIR, PROVIDERS }, 'live'))).rejects.toThrow(reason);
  }
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('with a code sender alone, owners pay at the clinic, and nothing of the demo or a secret shows', async () => {
  const { world, signIn, stop, printed } = await serve();
  const { api } = world;
  expect(ok(await api.get('/config'))).toEqual({
    mode: 'live',
    cities: [],
    onlinePayment: false,
    membershipPurchase: false,
    sampleAccountPhone: null,
  });
  for (const list of ['/clinics', '/services', '/plans', '/products'])
    expect(ok(await api.get(list)).items).toEqual([]);
  expect((await api.post('/demo/clinic-keys', {})).status).toBe(404);
  expect(Object.keys(ok(await api.get('/openapi.json')).paths).join()).not.toContain('demo');

  answer = () => undefined;
  const unsent = await api.post('/auth/otp', { phone: PHONE });
  expect(unsent.body.code).toBe('code_not_sent');
  answer = () => ({});
  const owner = await signIn(PHONE);
  expect(relayed.at(-1).authorization).toBe('Bearer relay-secret');

  const visit = await bookable(world, owner);
  expect((await owner.post('/appointments', { ...visit, payMode: 'online' })).body.code).toBe(
    'online_payment_unavailable',
  );
  expect(ok(await owner.get('/appointments?when=upcoming')).items).toEqual([]);
  const order = { addressId: 'home', lines: [{ sku: (await world.product()).sku, qty: 1 }] };
  expect((await owner.post('/orders', order)).body.code).toBe('online_payment_unavailable');
  ok(await world.push('/plans/care', PLAN));
  expect((await owner.post('/memberships', PURCHASE)).body.code).toBe('membership_unavailable');
  for (const list of ['/orders', '/memberships', '/payments'])
    expect(ok(await owner.get(list)).items).toEqual([]);
  const booked = await owner.post('/appointments', { ...visit, payMode: 'clinic' });
  expect(booked.body.status).toBe('confirmed');
  await api.get(`/missing/${PHONE}?q=private-search`);

  expect(await stop()).toBe(0);
  const lines = printed.filter((line) => !line.includes('running at')).map((line) => JSON.parse(line));
  expect(lines.filter((line) => line.requestId === booked.headers.get('x-request-id'))).toMatchObject([
    { method: 'POST', route: '/api/v1/appointments', status: 201 },
  ]);
  expect(lines.find((line) => line.err).requestId).toBe(unsent.body.requestId);
  const log = JSON.stringify(lines.map((line) => ({ ...line, time: 0, pid: 0, requestId: '' })));
  for (const secret of [PHONE.slice(3), owner.code, owner.token, networkKey, 'private-search', 'when=']) {
    expect(log).not.toContain(secret);
  }
  expect((await runCommand(env, 'demo')).stderr).toContain('holds live data');
});

test('only the providers approve a payment, refund or receipt, and a shutdown finishes a payment in flight', async () => {
  const { world, signIn, stop, url } = await serve({
    RELAY_PAYMENTS_URL: env.RELAY_CODES_URL,
    RELAY_RECEIPTS_URL: env.RELAY_CODES_URL,
  });
  expect(ok(await world.api.get('/config'))).toMatchObject({ onlinePayment: true, membershipPurchase: true });
  const owner = await signIn('+919812345679');
  const hold = ok(
    await owner.post('/appointments', { ...(await bookable(world, owner)), payMode: 'online' }),
  );
  const pay = () => owner.post('/payments', { purpose: 'appointment', refId: hold.id });

  for (const unclear of [undefined, {}, { status: 'pending', providerOrderId: 'p1' }]) {
    answer = () => unclear;
    expect((await pay()).body.code).toBe('payment_pending');
  }
  answer = () => ({ status: 'failed', providerOrderId: 'p1' });
  expect(ok(await pay()).status).toBe('failed');
  expect(ok(await owner.get(`/appointments/${hold.id}`)).status).toBe('pending_payment');

  const paidVisit = ok(
    await owner.post('/appointments', { ...(await bookable(world, owner)), payMode: 'online' }),
  );
  answer = ({ action }) =>
    action === 'charge' ? { status: 'success', providerOrderId: 'p3' } : { status: 'refunded' };
  const { id } = ok(await owner.post('/payments', { purpose: 'appointment', refId: paidVisit.id }));
  ok(await owner.post(`/appointments/${paidVisit.id}/cancel`));
  expect(relayed.at(-1)).toMatchObject({ action: 'refund', reference: id, providerOrderId: 'p3' });
  expect(ok(await owner.get('/payments')).items[0]).toMatchObject({ id, status: 'refunded' });

  ok(await world.push('/plans/care', PLAN));
  for (const [verdict, status] of [
    [{}, 503],
    [{ transactionId: null }, 422],
    [{ transactionId: 't1' }, 201],
  ]) {
    expect(ok(await owner.get('/memberships')).items).toEqual([]);
    answer = () => verdict;
    expect((await owner.post('/memberships', PURCHASE)).status).toBe(status);
  }

  let approve: ((outcome: object) => void) | undefined;
  const approval = new Promise((resolve) => (approve = resolve));
  relayed.length = 0;
  answer = () => approval;
  const paying = pay();
  await vi.waitUntil(() => relayed.length > 0, 20_000);
  // Browsers open spare connections and send nothing on them.
  const spare = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  await once(spare, 'connect');
  const stopped = stop();
  await vi.waitFor(() => expect(fetch(`${url}/api/v1/health`)).rejects.toThrow(), 20_000);
  approve?.({ status: 'success', providerOrderId: 'p2' });
  expect(ok(await paying)).toMatchObject({ status: 'success', amountPaise: 100_000 });
  expect(await stopped).toBe(0);
});

test("a provider's error reaches the log without the secrets that it quotes", () => {
  const cause = new Error('GET https://sms.example/send?key=k3y&text=042817 with Bearer t0ken');
  const error = Object.assign(new Error('No route to +91 98123-45678', { cause }), {
    request: { phone: PHONE },
  });
  const logged = JSON.stringify(describeError(error));
  expect(logged).toMatch(/No route to.*sms.example/);
  expect(logged).not.toMatch(/k3y|042817|t0ken|98123|45678/);
});

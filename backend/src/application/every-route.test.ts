import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import { type RouteScene, routeScene } from '../../testing/route-scene';
import { type Call, validCalls } from '../../testing/route-table';
import {
  type Operation,
  overfullCalls,
  spoiltCalls,
  spoiltCursors,
  trespassingCalls,
} from '../../testing/spoil';
import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';

const server = useTestServer();
const operations = new Map<string, Operation>();
let home: RouteScene;
let away: RouteScene;
let everyRow: string;

beforeAll(async () => {
  const { world, db } = server;
  await world.setNow(TEST_NOW);
  [home, away] = [await routeScene(world), await routeScene(world)];
  for (const [path, methods] of Object.entries<object>(ok(await world.api.get('/openapi.json')).paths)) {
    for (const [method, operation] of Object.entries(methods))
      operations.set(`${method.toUpperCase()} ${path.replace('/api/v1', '')}`, operation);
  }
  const tables = await db.introspection.getTables();
  // Any reader of the feed gives every waiting change its position.
  everyRow = tables
    .map(({ name }) => `select (to_jsonb(t) - 'position')::text as row from ${name} t`)
    .join(' union all ');
});

/** A digest of the database's rows, or of those that hold one of these values. */
async function stored(values = ['']) {
  const digest = sql`select md5(string_agg(row, '' order by row)) from (${sql.raw(everyRow)}) rows
    where row like any (${values.map((value) => `%${value}%`)})`;
  return (await digest.execute(server.db)).rows;
}

function prepare(route: string, { params = {}, query = {} }: Call, token: string) {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/{(\w+)}/g, (_, name) => params[name] ?? '');
  const search = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  return { url: `${server.world.url}/api/v1${path}?${search.join('&')}`, method, headers };
}

async function send(route: string, call: Call, token = home.tokens[call.caller]) {
  const { url, method, headers } = prepare(route, call, token);
  const isRaw = typeof call.body === 'string' || call.body instanceof FormData;
  const body = isRaw ? (call.body as BodyInit) : JSON.stringify(call.body);
  if (typeof body === 'string') headers['content-type'] = 'application/json';
  const reply = await fetch(url, { method, headers, body });
  const sent = `${route}: ${url.slice(0, 200)} ${String(body).slice(0, 400)}`;
  return { status: reply.status, text: await reply.text(), sent };
}

/** Sends the headers alone, so an answer shows that the server did not wait for the body. */
async function announceOver(megabytes: number, route: string, call: Call) {
  const { url, method, headers } = prepare(route, call, home.tokens[call.caller]);
  const size = { 'content-type': 'application/json', 'content-length': megabytes * 2 ** 20 + 1 };
  const announced = request(url, { method, headers: { ...headers, ...size } });
  announced.flushHeaders();
  const [reply] = await once(announced, 'response');
  const body = await json(reply);
  announced.destroy();
  return { status: reply.statusCode, body };
}

async function expectRefused(statuses: number[], ...what: Parameters<typeof send>) {
  const { status, text, sent } = await send(...what);
  expect.soft(statuses, `${sent} answered ${text}`).toContain(status);
  return text;
}

async function refuseWrongCredentials(route: string, call: Call) {
  if (call.caller === 'anyone') return;
  const otherKind = home.tokens[route.includes('/clinic-system/') ? 'owner' : 'network'];
  for (const token of ['', 'made-up', otherKind]) await expectRefused([401], route, call, token);
  if (call.caller === 'network') await expectRefused([403], route, call, home.tokens.clinic);
}

async function refuseUnreadableBodies(route: string, call: Call) {
  if (route.startsWith('GET')) return;
  for (const body of ['{"name":', '{"__proto__": {"a": 1}}'])
    await expectRefused([400], route, { ...call, body });
  const megabytes = route.includes('/clinic-system/') ? 8 : 1;
  expect.soft(await announceOver(megabytes, route, call), route).toMatchObject({
    status: 413,
    body: { code: 'body_too_large', message: expect.stringContaining(`${megabytes} MB`) },
  });
  for (const overfull of overfullCalls(call, operations.get(route)!))
    expect.soft(await expectRefused([422], route, overfull), route).toMatch(/"message":"[^"]*at most/);
}

/** The other scene's owner or clinic names our things, or makes its own request where the route names none. */
async function keepOutsiderOut(route: string, call: Call, outsiders: Call) {
  if (call.caller === 'anyone' || call.caller === 'network') return;
  const token = away.tokens[call.caller];
  const { phone, ...ids } = home.secrets;
  // Any clinic may check in any number, which is how an owner comes within its reach.
  const guarded = [...Object.values(ids), ...(call.caller === 'clinic' ? [home.clinic.id] : [])];
  const trespasses = trespassingCalls(outsiders, call, guarded);

  const before = await stored(guarded);
  for (const trespass of trespasses) {
    const text = await expectRefused([call.caller === 'clinic' ? 403 : 404, 422], route, trespass, token);
    expect.soft(text, route).toMatch(/"code":"(not_found|forbidden|unknown_file)"|"fields":{"visitId"/);
  }
  if (trespasses.length === 0) {
    const { status, text } = await send(route, outsiders, token);
    expect.soft(status, route).toBeLessThan(300);
    expect
      .soft(
        [phone, ...guarded].filter((secret) => text.includes(secret)),
        route,
      )
      .toEqual([]);
  }
  expect.soft(await stored(guarded), route).toEqual(before);
}

async function surviveBadValues(route: string, call: Call) {
  const operation = operations.get(route)!;
  const calls = spoiltCalls(call, operation);
  if (operation.parameters?.some(({ name }) => name === 'cursor')) {
    const { text } = await send(route, { ...call, query: { ...call.query, limit: '1' } });
    calls.push(...spoiltCursors(call, JSON.parse(text).nextCursor));
  }
  while (calls.length > 0) {
    for (const { status, text, sent } of await Promise.all(
      calls.splice(0, 8).map((bad) => send(route, bad)),
    )) {
      expect.soft(status, sent).toBeLessThan(500);
      if (status >= 400) expect.soft(text, sent).toMatch(/"code":"\w+","message":".+","requestId":/);
      expect.soft(text, sent).not.toMatch(/Invalid (input|string|option)|Too (big|small)/);
    }
  }
}

test('the table has a request for each documented route, and for no other', () => {
  expect(Object.keys(validCalls(home)).sort()).toEqual([...operations.keys()].sort());
});

test('each route serves its rightful caller, refuses everyone else, and survives bad input', async () => {
  const outsiders = validCalls(away);
  for (const [route, call] of Object.entries(validCalls(home))) {
    const before = await stored();
    await refuseWrongCredentials(route, call);
    await refuseUnreadableBodies(route, call);
    expect.soft(await stored(), `${route} wrote something while refusing`).toEqual(before);
    await keepOutsiderOut(route, call, outsiders[route]!);

    const { status, text } = await send(route, call);
    expect(status, `${route} answered ${text}`).toBeLessThan(300);
    await surviveBadValues(route, call);
    // Some bad values are allowed, and the routes that follow need the scene as it was.
    if (route.startsWith('PUT') || route.includes('/demo/')) await send(route, call);
  }
}, 180_000);

test("an instant reads the same from a database on India's time, whose old offsets have seconds", async () => {
  const { rows } = await server.db.transaction().execute(async (db) => {
    await sql`set local timezone = 'Asia/Kolkata'`.execute(db);
    return sql`select '1901-01-01T00:00:00Z'::timestamptz as instant`.execute(db);
  });
  expect(rows).toEqual([{ instant: '1901-01-01T00:00:00.000Z' }]);
});

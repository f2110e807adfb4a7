import { describe, expect, it, vi } from 'vitest';

import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { clientFor, ok, outcome } from '../../testing/world';

const server = useTestServer();
const DAY_SECONDS = 86_400;

const after = (seconds: number) =>
  server.world.setNow(new Date(Date.parse(TEST_NOW) + seconds * 1000).toISOString());
const ask = (phone: string) => server.world.api.post('/auth/otp', { phone });
const codeFor = async (phone: string): Promise<string> => ok(await ask(phone)).demoCode;
const verify = (phone: string, code: string) => server.world.api.post('/auth/verify', { phone, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const signIn = async (phone: string) => ok(await verify(phone, await codeFor(phone)));
const as = (token: string) => clientFor(`${server.world.url}/api/v1`, token);
const attempts = () => server.db.selectFrom('signInAttempts').selectAll().orderBy('phone').execute();

describe('codes', () => {
  it('reach one account however the number is typed, which is new until it has a name and city', async () => {
    await server.world.clinic({ city: 'Bengaluru' });
    const first = ok(await verify('९८७६५ ००००१', await codeFor('(0) 98765-00001')));
    expect(first).toMatchObject({ isNew: true, user: { phone: '+919876500001' } });
    const owner = as(first.token);
    expect((await owner.patch('/me', { name: 'Asha', city: 'Paris' })).body.fields.city).toMatch(/Bengaluru/);
    expect(ok(await owner.get('/me')).name).toBeNull();
    ok(await owner.patch('/me', { name: ' Asha  Rao ', city: 'BANGALORE' }));
    ok(await owner.patch('/me', { notifications: { grooming: false } }));

    await after(30);
    const notifications = { grooming: false, checkup: true };
    expect(await signIn('0091 9876500001')).toMatchObject({
      isNew: false,
      user: { id: first.user.id, name: 'Asha Rao', city: 'Bengaluru', notifications },
    });
  });

  it('are not sent to a number that cannot sign in', async () => {
    const before = await attempts();
    expect((await ask('+44 7911 123456')).body.fields.phone).toMatch(/Only Indian/);
    expect(await attempts()).toEqual(before);
  });

  it('live 5 minutes, work once even in a race, and are stored hashed', async () => {
    const [timely, late] = [await codeFor('9876500002'), await codeFor('9876500003')];
    for (const { codeHash } of await attempts()) expect([timely, late]).not.toContain(codeHash);
    await after(299);
    const race = await Promise.all([1, 2, 3].map(() => verify('9876500002', timely)));
    expect(race.map((reply) => reply.status).sort()).toEqual([200, 422, 422]);
    await after(300);
    expect(outcome(await verify('9876500003', late))).toBe('422 wrong_code');
    const users = server.db.selectFrom('users').select('id').where('phone', '=', '+919876500003');
    expect(await users.execute()).toEqual([]);
  });

  it('lock the phone for 15 minutes at the fifth wrong try, across resends', async () => {
    const phone = '9876500004';
    const wrong = otherThan(await codeFor(phone));
    const guesses = await Promise.all([1, 2, 3, 4].map(() => verify(phone, wrong)));
    expect(guesses.map(outcome)).toEqual(Array(4).fill('422 wrong_code'));
    await after(30);
    const code = await codeFor(phone);
    const fifth = await verify(phone, otherThan(code));
    expect(fifth).toMatchObject({ status: 429, body: { retryAfterSeconds: 900 } });
    expect(fifth.headers.get('retry-after')).toBe('900');
    expect(outcome(await verify(phone, code))).toBe('429 phone_locked');
    await after(929);
    expect(outcome(await ask(phone))).toBe('429 phone_locked');
    await after(930);
    expect((await signIn(phone)).user.phone).toBe(`+91${phone}`);
  });

  it('are sent 30 seconds apart, and at most 5 times in 15 minutes', async () => {
    const phone = '9876500005';
    const race = await Promise.all([ask(phone), ask(`+91 ${phone}`)]);
    expect(race.map((reply) => reply.status).sort()).toEqual([200, 429]);
    await after(29);
    expect((await ask(phone)).body).toMatchObject({ code: 'resend_too_soon', retryAfterSeconds: 1 });
    let code = '';
    for (const seconds of [30, 60, 90, 120]) code = await after(seconds).then(() => codeFor(phone));
    await after(150);
    expect((await ask(phone)).body).toMatchObject({ code: 'too_many_codes', retryAfterSeconds: 750 });
    expect((await verify(phone, code)).status).toBe(200);
    await after(900);
    expect((await ask(phone)).status).toBe(200);
  });

  it('that could not be sent do not work, and do not count against the limits', async () => {
    const phone = '9876500006';
    const send = vi.spyOn(server.backend.providers.codeSender, 'send').mockRejectedValue(new Error('No SMS'));
    for (let tries = 0; tries < 6; tries++) expect(outcome(await ask(phone))).toBe('503 code_not_sent');
    const [, unsent] = send.mock.lastCall!;
    send.mockRestore();
    expect(outcome(await verify(phone, unsent))).toBe('422 wrong_code');
    expect((await signIn(phone)).user.phone).toBe(`+91${phone}`);
  });
});

describe('tokens', () => {
  it('are stored hashed and last 90 days from their last use', async () => {
    const owner = await server.world.owner();
    const sessions = await server.db.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify(sessions)).not.toContain(owner.token);
    for (const days of [90, 180]) {
      await after(days * DAY_SECONDS);
      expect((await owner.get('/me')).status).toBe(200);
    }
    await after(270 * DAY_SECONDS + 1);
    expect(outcome(await owner.get('/me'))).toBe('401 unauthorized');
  });

  it('each reach their own account when they arrive together, and an unknown one reaches none', async () => {
    const owners = await Promise.all(Array.from({ length: 8 }, () => server.world.owner()));
    const callers = [...owners, ...owners].flatMap((owner) => [
      { client: as('unknown'), expected: 'unauthorized' },
      { client: owner, expected: owner.user.id },
    ]);
    const replies = await Promise.all(callers.map(({ client }) => client.get('/me')));
    expect(replies.map(({ body }) => body.id ?? body.code)).toEqual(callers.map(({ expected }) => expected));
  });

  it('end one by one at sign-out, and all together when the account is deleted', async () => {
    const owner = await server.world.owner();
    await server.world.pet(owner);
    const signInAfter = (seconds: number) => after(seconds).then(() => signIn(owner.phone));
    const [tablet, laptop] = [as((await signInAfter(30)).token), as((await signInAfter(60)).token)];

    expect((await owner.post('/auth/sign-out')).status).toBe(204);
    expect([(await owner.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
    expect((await tablet.delete('/me')).status).toBe(204);
    expect((await laptop.get('/me')).status).toBe(401);

    const again = await signInAfter(90);
    expect(again.user.id).not.toBe(owner.user.id);
    expect(ok(await as(again.token).get('/pets')).items).toEqual([]);
  });
});

describe('the clean-up jobs', () => {
  it('forget a phone after a day, a request key after 30 days and an idle token after 90', async () => {
    const { db, world } = server;
    const owner = await world.owner();
    ok(await owner.post('/pets', { name: 'Bruno', species: 'dog' }, { 'idempotency-key': 'bruno' }));
    const rowsLeftAfter = async (seconds: number) => {
      await after(seconds);
      await server.runJobs();
      const rows = await Promise.all([
        db.selectFrom('signInAttempts').select('phone').where('phone', '=', owner.phone).execute(),
        db.selectFrom('idempotencyKeys').select('key').where('userId', '=', owner.user.id).execute(),
        db.selectFrom('sessions').select('userId').where('userId', '=', owner.user.id).execute(),
      ]);
      return rows.flat().length;
    };
    for (const [days, left] of [
      [1, 2],
      [30, 1],
      [90, 0],
    ] as const) {
      expect(await rowsLeftAfter(days * DAY_SECONDS)).toBe(left + 1);
      expect(await rowsLeftAfter(days * DAY_SECONDS + 1)).toBe(left);
    }
  });
});

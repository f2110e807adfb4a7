import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { type Client, ok, outcome } from '../../testing/world';

const server = useTestServer();
const TERMS = { name: 'Care', durationDays: 30, pricePaise: 99_900, discounts: { grooming: 10 } };

const pushPlan = async (fields = {}, id: string = randomUUID()) =>
  ok(await server.world.push(`/plans/${id}`, { ...TERMS, ...fields }));
const join = (owner: Client, planId: string, receipt = `demo:${randomUUID()}`) =>
  owner.post('/memberships', { planId, receipt });
const listed = async (client: Client, path: string): Promise<any[]> => ok(await client.get(path)).items;
const ledgerOf = (owner: Client) =>
  Promise.all(['/memberships', '/payments', '/invoices'].map((path) => listed(owner, path)));
const countsOf = async (owner: Client) => (await ledgerOf(owner)).map((items) => items.length);
const discountOn = async (owner: Client, service: { id: string }) =>
  ok(await owner.post('/appointments/quote', { serviceItemId: service.id })).discountPaise;

afterEach(() => vi.restoreAllMocks());

describe('plans', () => {
  it('come from a network key, in any letter case, and a bad one changes nothing', async () => {
    const { world } = server;
    const plan = await pushPlan({ discounts: { ' Grooming ': 10, FOOD: 5 } });
    expect(plan.discounts).toEqual({ grooming: 10, food: 5 });
    for (const [fields, cause] of [
      [{ discounts: { toys: 5 } }, 'checkup, grooming'],
      [{ discounts: { food: 101 } }, '0 to 100'],
      [{ discounts: { food: 2.5 } }, 'whole percentage'],
      [{ durationDays: 0 }, 'days'],
    ] as const) {
      const { status, body } = await world.push(`/plans/${plan.id}`, { ...TERMS, ...fields });
      expect([status, body.message]).toEqual([422, expect.stringContaining(cause)]);
    }
    const clinicKey = await world.key((await world.clinic()).id);
    expect(outcome(await clinicKey.put(`/plans/${plan.id}`, TERMS))).toBe('403 forbidden');
    expect(await listed(world.api, '/plans')).toEqual([plan]);
  });

  it('change and retire without touching what members bought', async () => {
    const [owner, plan, service] = [
      await server.world.owner(),
      await pushPlan(),
      await server.world.service(),
    ];
    const bought = ok(await join(owner, plan.id));
    await pushPlan({ name: 'Less', discounts: { grooming: 1 }, retired: true }, plan.id);
    expect((await listed(server.world.api, '/plans')).map(({ id }) => id)).not.toContain(plan.id);
    expect(await listed(owner, '/memberships')).toEqual([bought]);
    expect(await discountOn(owner, service)).toBe(10_000);
    // The store has charged for this one already.
    expect(ok(await join(owner, plan.id)).planName).toBe('Less');
  });
});

describe('a term', () => {
  it("runs to the end of its last day in India, and discounts only its owner's listed categories", async () => {
    const { world } = server;
    const [owner, plan] = [await world.owner(), await pushPlan()];
    const [bath, scan] = [
      await world.service({ pricePaise: 99_999 }),
      await world.service({ memberDiscountCategory: 'diagnostics' }),
    ];
    await world.setNow('2027-03-01T00:00:00+05:30');
    expect(await join(owner, plan.id)).toMatchObject({
      status: 201,
      body: { start: '2027-03-01', end: '2027-03-30', status: 'active' },
    });
    expect([await discountOn(owner, bath), await discountOn(owner, scan)]).toEqual([9_999, 0]);
    expect(await discountOn(await world.owner(), bath)).toBe(0);

    for (const [now, status, discount] of [
      ['2027-03-30T23:59:59+05:30', 'active', 9_999],
      ['2027-03-31T00:00:00+05:30', 'expired', 0],
    ] as const) {
      await world.setNow(now);
      expect([(await listed(owner, '/memberships'))[0].status, await discountOn(owner, bath)]).toEqual([
        status,
        discount,
      ]);
    }
  });

  it('follows the one before, also when renewals cross, or starts today after a lapse', async () => {
    const { world } = server;
    const [owner, plan, better] = [
      await world.owner(),
      await pushPlan(),
      await pushPlan({ discounts: { grooming: 50 } }),
    ];
    ok(await join(owner, plan.id));
    await world.setNow('2027-03-30T23:00:00+05:30');
    const renewals = await Promise.all([join(owner, better.id), join(owner, better.id)]);
    expect(renewals.map(({ body }) => `${body.start} ${body.end}`).sort()).toEqual([
      '2027-03-31 2027-04-29',
      '2027-04-30 2027-05-29',
    ]);
    expect(await discountOn(owner, await world.service())).toBe(10_000);
    await world.setNow('2027-06-10T10:00:00+05:30');
    expect(ok(await join(owner, plan.id)).start).toBe('2027-06-10');
  });

  it('is cancelled with its account, whose pets are hidden and whose invoice stays', async () => {
    const { world, db } = server;
    const [owner, neighbour, plan] = [await world.owner(), await world.owner(), await pushPlan()];
    const [{ id, userId }, pet] = [ok(await join(owner, plan.id)), await world.pet(owner)];
    ok(await join(neighbour, plan.id));
    ok(await owner.delete('/me'));
    expect(await db.selectFrom('memberships').select('id').where('cancelled', '=', true).execute()).toEqual([
      { id },
    ]);
    expect(await db.selectFrom('pets').select('id').where('deletedAt', 'is not', null).execute()).toEqual([
      { id: pet.id },
    ]);
    expect(await db.selectFrom('invoices').select('status').where('userId', '=', userId).execute()).toEqual([
      { status: 'paid' },
    ]);
  });
});

describe('a receipt', () => {
  it('buys one term, one payment and one paid invoice, however often it is sent', async () => {
    const [owner, plan, receipt] = [await server.world.owner(), await pushPlan(), `demo:${randomUUID()}`];
    const replies = await Promise.all([1, 2, 3].map(() => join(owner, plan.id, receipt)));
    const term = ok(replies[0]!);
    expect(replies.map(ok)).toEqual([term, term, term]);
    expect(outcome(await join(owner, (await pushPlan()).id, receipt))).toBe('422 receipt_used');
    expect(await ledgerOf(owner)).toMatchObject([
      [term],
      [{ purpose: 'membership', refId: term.id, amountPaise: 99_900, status: 'success' }],
      [{ sourceType: 'membership', sourceId: term.id, totalPaise: 99_900, status: 'paid' }],
    ]);
  });

  it('serves one of two accounts that race with it', async () => {
    const [owners, plan] = [[await server.world.owner(), await server.world.owner()], await pushPlan()];
    const replies = await Promise.all(owners.map((owner) => join(owner, plan.id, 'demo:shared')));
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual(['active', 'receipt_used']);
    expect((await Promise.all(owners.map(countsOf))).sort()).toEqual([
      [0, 0, 0],
      [1, 1, 1],
    ]);
  });

  it('for a free plan makes no payment', async () => {
    const owner = await server.world.owner();
    ok(await join(owner, (await pushPlan({ pricePaise: 0 })).id));
    expect(await countsOf(owner)).toEqual([1, 0, 0]);
  });

  it('buys nothing until the store confirms it, and holds no lock while the store is asked', async () => {
    const [owner, plan, { providers }] = [await server.world.owner(), await pushPlan(), server.backend];
    expect(outcome(await join(owner, plan.id, 'forged'))).toBe('422 invalid_receipt');
    expect(outcome(await join(owner, 'no-such-plan'))).toBe('404 not_found');

    vi.spyOn(providers.receiptVerifier!, 'verify').mockImplementationOnce(async () => {
      await server.world.pet(owner);
      throw new Error('The store is down');
    });
    expect(outcome(await join(owner, plan.id, 'demo:late'))).toBe('503 receipt_pending');
    expect(await listed(owner, '/pets')).toHaveLength(1);

    const withoutVerifier = vi.spyOn(providers, 'receiptVerifier', 'get').mockReturnValue(undefined);
    expect(outcome(await join(owner, plan.id))).toBe('422 membership_unavailable');
    expect(ok(await owner.get('/config')).membershipPurchase).toBe(false);
    withoutVerifier.mockRestore();

    expect(await countsOf(owner)).toEqual([0, 0, 0]);
    expect((await join(owner, plan.id, 'demo:late')).status).toBe(201);
  });
});

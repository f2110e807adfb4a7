import { describe, expect, it } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { type Client, ok, outcome } from '../../testing/world';

const server = useTestServer();
const BRUNO = { name: 'Bruno', species: 'dog' };
const petsOf = async (owner: Client) => ok(await owner.get('/pets')).items;

describe('pets', () => {
  it('are saved as people type them, changed field by field, and deleted', async () => {
    const owner = await server.world.owner();
    const typed = { name: "  D'Souza <b>  ", species: ' CAT', weightKg: '४,५ kg', breed: 'Indie' };
    const added = await owner.post('/pets', { ...typed, dob: '2020-02-29' });
    expect(added).toMatchObject({
      status: 201,
      body: { name: "D'Souza <b>", species: 'cat', weightKg: 4.5, dob: '2020-02-29', sex: 'unknown' },
    });
    const path = `/pets/${added.body.id}`;
    ok(await owner.patch(path, {}));
    ok(await owner.patch(path, { breed: ' ', neutered: true, ownerId: 'someone-else' }));
    expect(await petsOf(owner)).toEqual([{ ...added.body, breed: null, neutered: true }]);
    expect((await owner.delete(path)).status).toBe(204);
    expect(outcome(await owner.get(path))).toBe('404 not_found');
    expect(await petsOf(owner)).toEqual([]);
  });

  it("name each bad field, and judge a birth date by India's today", async () => {
    const owner = await server.world.owner();
    const bad = await owner.post('/pets', { name: ' ', species: 'fish', dob: '2023-02-29', weightKg: 0 });
    expect(bad.body).toMatchObject({ code: 'invalid', requestId: bad.headers.get('x-request-id') });
    expect(Object.keys(bad.body.fields).sort()).toEqual(['dob', 'name', 'species', 'weightKg']);

    await server.world.setNow('2027-03-01T18:30:00Z');
    const pet = await server.world.pet(owner, { dob: '2027-03-02' });
    const unborn = { ...BRUNO, dob: '2027-03-03' };
    expect((await owner.post('/pets', unborn)).body.fields.dob).toMatch(/future/);
    expect((await owner.patch(`/pets/${pet.id}`, unborn)).body.fields.dob).toMatch(/future/);
    expect(await petsOf(owner)).toEqual([pet]);
  });

  it("are 404 to another owner, and 401 without an owner's token", async () => {
    const { world } = server;
    const [owner, other] = [await world.owner(), await world.owner()];
    const pet = await world.pet(owner);
    const path = `/pets/${pet.id}`;
    for (const reply of [other.get(path), other.patch(path, { name: 'Mine' }), other.delete(path)]) {
      expect(outcome(await reply)).toBe('404 not_found');
    }
    const withKey = { authorization: `Bearer ${(await world.key()).token}` };
    expect(outcome(await world.api.delete(path))).toBe('401 unauthorized');
    expect(outcome(await world.api.delete(path, undefined, withKey))).toBe('401 unauthorized');
    expect([await petsOf(owner), await petsOf(other)]).toEqual([[pet], []]);
  });

  it('stop at 30 even when added at once, and come in pages that skip nothing', async () => {
    const owner = await server.world.owner();
    const replies = await Promise.all(Array.from({ length: 33 }, () => owner.post('/pets', BRUNO)));
    const refusal = { code: 'limit_reached', message: expect.stringContaining('30') };
    expect(replies.filter(({ status }) => status !== 201).map(({ body }) => body)).toMatchObject(
      Array(3).fill(refusal),
    );

    const all = await petsOf(owner);
    const first = ok(await owner.get('/pets?limit=15'));
    ok(await owner.delete(`/pets/${first.items[0].id}`));
    const second = ok(await owner.get(`/pets?limit=15&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items]).toEqual(all);
    expect(second.nextCursor).toBeNull();
    expect((await owner.post('/pets', BRUNO)).status).toBe(201);
    expect((await owner.get('/pets?limit=101')).body.fields.limit).toMatch(/100/);
    expect((await owner.get('/pets?cursor=nonsense')).body.fields).toHaveProperty('cursor');
  });
});

describe("an owner's POST", () => {
  it("is done once for each owner's Idempotency-Key, which a refusal does not use up", async () => {
    const [owner, other] = [await server.world.owner(), await server.world.owner()];
    const key = { 'idempotency-key': 'first' };
    expect((await owner.post('/pets', { ...BRUNO, dob: '2099-01-01' }, key)).status).toBe(422);
    const repeats = await Promise.all([1, 2, 3, 4].map(() => owner.post('/pets', BRUNO, key)));
    const changed = await owner.post('/pets', { ...BRUNO, name: 'Max' }, key);
    expect(outcome(changed)).toBe('422 idempotency_mismatch');

    const pets = await petsOf(owner);
    expect(pets).toHaveLength(1);
    expect(repeats).toMatchObject(Array(4).fill({ status: 201, body: pets[0] }));
    expect(ok(await other.post('/pets', BRUNO, key)).ownerId).toBe(other.user.id);
  });

  it('is refused when its JSON is broken', async () => {
    const owner = await server.world.owner();
    const broken = await fetch(`${server.world.url}/api/v1/pets`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${owner.token}` },
      body: '{"name":',
    });
    expect([broken.status, await broken.json()]).toMatchObject([400, { code: 'malformed' }]);
    expect(await petsOf(owner)).toEqual([]);
  });
});

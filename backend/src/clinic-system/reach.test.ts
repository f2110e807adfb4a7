import { expect, it } from 'vitest';

import { DAY, diaryScene } from '../../testing/diary-scene';
import { useTestServer } from '../../testing/test-server';
import { at, clientFor, ok, outcome } from '../../testing/world';

const server = useTestServer();
const desk = { serviceCategory: 'grooming', start: at(DAY, '10:00'), durationMin: 30 };

it('a network key issues, lists and revokes keys, which are shown once and stored hashed', async () => {
  const { world } = server;
  const [network, clinic] = [await world.key(), await world.clinic()];
  const { key, ...summary } = ok(await network.post('/keys', { clinicId: clinic.id, label: 'Desk' }));
  const using = (token: string) => clientFor(`${world.url}/api/v1/clinic-system`, token);
  expect((await using(key).get('/changes')).status).toBe(200);
  expect(ok(await network.get('/keys')).items).toContainEqual(summary);
  expect(JSON.stringify(await server.db.selectFrom('clinicKeys').selectAll().execute())).not.toContain(key);
  expect(outcome(await network.post('/keys', { clinicId: 'nowhere' }))).toBe('404 not_found');

  expect((await network.delete(`/keys/${summary.id}`)).status).toBe(204);
  expect(ok(await network.get('/keys')).items).not.toContainEqual(summary);
  for (const token of [key, '', (await world.owner()).token]) {
    expect(outcome(await using(token).get('/changes'))).toBe('401 unauthorized');
  }
});

it("a clinic's key reads and changes nothing of another clinic's, or of the network's", async () => {
  const { clinic, service, owner, pet, path, key, book } = await diaryScene(server.world, [['10:00', 3]]);
  const visit = ok(await book('10:00'));
  ok(await key.put(`${path}/desk-bookings/kept`, desk));
  const { key: outsider, path: ownPath } = await diaryScene(server.world, [['10:00', 1]]);
  const [{ id: keyId }] = ok(await (await server.world.key()).get('/keys')).items;
  const tables = ['clinics', 'serviceItems', 'slots', 'deskBookings', 'checkIns', 'clinicKeys'] as const;
  const stored = () => Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()));
  const before = await stored();

  const replies = await Promise.all([
    outsider.put(path, { ...clinic, retired: true }),
    outsider.put('/clinics/brand-new', clinic),
    outsider.put(`${path}/slots`, { from: DAY, to: DAY, slots: [] }),
    outsider.put(`${path}/desk-bookings/new`, desk),
    outsider.delete(`${path}/desk-bookings/kept`),
    outsider.put(`${ownPath}/desk-bookings/new`, { ...desk, petId: pet.id }),
    outsider.post(`${path}/check-ins`, { phone: owner.phone }),
    outsider.post(`/appointments/${visit.id}/status`, { status: 'cancelled' }),
    outsider.put(`/services/${service.id}`, { ...service, pricePaise: 1 }),
    outsider.get('/keys'),
    outsider.post('/keys', {}),
    outsider.delete(`/keys/${keyId}`),
  ]);
  expect(replies.map(outcome)).toEqual(replies.map(() => '403 forbidden'));
  expect(await stored()).toEqual(before);
  expect(ok(await owner.get(`/appointments/${visit.id}`))).toEqual(visit);
  expect(ok(await outsider.get('/changes')).items).toEqual([]);
});

it("a check-in brings an owner's pets within reach, which an unpaid hold does not", async () => {
  const { owner, pet, key, path, book } = await diaryScene(server.world, [
    ['10:00', 1],
    ['10:30', 1],
  ]);
  const bookAtDesk = () => key.put(`${path}/desk-bookings/walk-in`, { ...desk, petId: pet.id });
  ok(await book('10:30', { payMode: 'online' }));
  expect((await bookAtDesk()).status).toBe(403);
  expect(ok(await key.post(`${path}/check-ins`, { phone: `0${owner.phone.slice(3)}` }))).toEqual({
    userId: owner.user.id,
    pets: [{ id: pet.id, name: pet.name }],
  });
  expect(ok(await bookAtDesk()).petId).toBe(pet.id);
});

it('a clinic makes 60 check-ins an hour, and those that find nobody count', async () => {
  const { owner, key, path } = await diaryScene(server.world, []);
  const checkIn = (phone: string) => key.post(`${path}/check-ins`, { phone });
  const misses = await Promise.all(Array.from({ length: 60 }, () => checkIn('9700000000')));
  expect(new Set(misses.map(outcome))).toEqual(new Set(['404 not_found']));
  expect(await checkIn(owner.phone)).toMatchObject({ status: 429, body: { retryAfterSeconds: 3600 } });
  await server.world.setNow('2027-03-01T09:00:00+05:30');
  expect((await checkIn(owner.phone)).status).toBe(201);
});

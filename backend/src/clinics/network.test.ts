import { expect, it } from 'vitest';

import { DAY, diaryScene } from '../../testing/diary-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer({ sampleData: true });
const read = async (path: string) => ok(await server.world.api.get(path));
const listed = async (path: string, id: string) =>
  (await read(path)).items.find((item: { id: string }) => item.id === id);

it('grows from 16 sample clinics in six cities to a seventh city, by data alone', async () => {
  const cities = ['Bengaluru', 'Delhi', 'Gurugram', 'Hyderabad', 'Mumbai', 'Pune'];
  expect((await read('/clinics')).items).toHaveLength(16);
  expect((await read('/config')).cities).toEqual(cities);

  const { clinic, key, path, owner, book } = await diaryScene(server.world, [['10:00', 1]]);
  const moved = { ...clinic, city: 'Vadodara' };
  expect(ok(await key.put(path, moved))).toMatchObject({ ...moved, conflicts: [] });
  const joiner = await server.world.clinic({ city: ' GURGAON ' });
  expect((await listed('/clinics', joiner.id)).city).toBe('Gurugram');
  expect((await read('/config')).cities).toEqual([...cities, 'Vadodara']);
  expect(ok(await owner.patch('/me', { city: 'vadodara' })).city).toBe('Vadodara');
  expect((await book('10:00')).status).toBe(201);
});

it('keeps split hours, hours past midnight and closures, and refuses a bad clinic whole', async () => {
  const mon = [
    { opens: '09:00', closes: '13:00' },
    { opens: '20:00', closes: '02:00' },
  ];
  const clinic = await server.world.clinic({ hours: { mon }, closures: [{ date: DAY, reason: 'Repairs' }] });
  const bad = { ...clinic, name: 'Renamed', lat: 91, hours: { mon: [{ opens: '9am', closes: '13:00' }] } };
  const { body } = await server.world.push(`/clinics/${clinic.id}`, bad);
  expect(Object.keys(body.fields)).toEqual(['lat', 'hours.mon.0.opens']);
  expect(await listed('/clinics', clinic.id)).toMatchObject(clinic);
});

it('reads a discount category by its other names, and refuses one that no plan can have', async () => {
  const { id, ...service } = await server.world.service();
  const read = async (memberDiscountCategory: string) =>
    (await server.world.push(`/services/${id}`, { ...service, memberDiscountCategory })).body;
  for (const name of ['Check-up', 'consultation'])
    expect((await read(name)).memberDiscountCategory).toBe('checkup');
  for (const name of [' ', 'None']) expect((await read(name)).memberDiscountCategory).toBeNull();
  expect((await read('groming')).message).toContain('must be one of');
});

it.each([
  ['a closure', { closures: [{ date: DAY }] }],
  ['a dropped category', { services: ['surgery'] }],
  ['retiring', { retired: true }],
])('stops sales on %s, and reports the visits without dropping them', async (_, change) => {
  const { clinic, key, path, owner, book, available } = await diaryScene(server.world, [
    ['10:00', 1],
    ['10:30', 1],
  ]);
  const visit = ok(await book('10:00'));
  expect(ok(await key.put(path, { ...clinic, ...change })).conflicts).toEqual([visit.id]);
  expect(await available()).toEqual([false, false]);
  expect(outcome(await book('10:30'))).toBe('422 slot_unavailable');
  expect(ok(await owner.get('/appointments')).items).toEqual([visit]);
  expect(ok(await key.put(path, clinic)).conflicts).toEqual([]);
  expect(await available()).toEqual([false, true]);
});

it('hides a retired service or clinic, and leaves its visits as they were booked', async () => {
  const { clinic, service, key, path, owner, where, book, available } = await diaryScene(server.world, [
    ['10:00', 1],
    ['10:30', 1],
  ]);
  const { id } = ok(await book('10:00'));
  const retired = { name: 'Renamed', retired: true };
  ok(await server.world.push(`/services/${service.id}`, { ...service, ...retired, pricePaise: 1 }));
  expect(await listed('/services', service.id)).toBeUndefined();
  expect((await book('10:30')).status).toBe(422);
  expect(await available()).toEqual([false, false]);
  expect((await read(`/availability/earliest?serviceItemId=${service.id}`)).items).toEqual([]);
  const forMove = await read(`/availability/days?${where}&movingId=${id}`);
  expect(forMove.items[2]).toMatchObject({ date: DAY, free: 2 });

  await server.world.setNow(at(DAY, '12:00'));
  expect(ok(await key.put(path, { ...clinic, ...retired })).conflicts).toEqual([]);
  expect(await listed('/clinics', clinic.id)).toBeUndefined();
  expect(ok(await owner.get('/appointments?when=past')).items).toMatchObject([
    { id, clinicName: clinic.name, serviceName: service.name, pricePaise: service.pricePaise },
  ]);
});

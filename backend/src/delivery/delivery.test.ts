import { expect, test } from 'vitest';

import { listOf } from '../../testing/booking-scene';
import { HOME } from '../../testing/shop-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();

test('an address is saved as people type it, changed and deleted, and is private to its owner', async () => {
  const [owner, stranger] = [await server.world.owner(), await server.world.owner()];
  const saved = ok(await owner.post('/addresses', { ...HOME, line1: ' 12  MG Road ', pincode: '५६० 001' }));
  expect(saved).toEqual({ ...HOME, id: saved.id, userId: owner.user.id, lat: null, lng: null });
  const path = `/addresses/${saved.id}`;

  const refused = await owner.post('/addresses', { ...HOME, line1: ' ', pincode: '56001' });
  expect(Object.keys(refused.body.fields)).toEqual(['line1', 'pincode']);
  expect(outcome(await stranger.patch(path, { label: 'Mine' }))).toBe('404 not_found');
  expect(outcome(await stranger.delete(path))).toBe('404 not_found');
  expect(await listOf(stranger, '/addresses')).toEqual([]);
  expect(ok(await owner.patch(path, {}))).toEqual(saved);

  ok(await owner.patch(path, { label: 'Office', lat: 12.97 }));
  expect(await listOf(owner, '/addresses')).toEqual([{ ...saved, label: 'Office', lat: 12.97 }]);
  ok(await owner.delete(path));
  expect(await listOf(owner, '/addresses')).toEqual([]);
});

test('an account has at most 20 addresses, even when they arrive at once', async () => {
  const owner = await server.world.owner();
  const replies = await Promise.all(Array.from({ length: 22 }, () => owner.post('/addresses', HOME)));
  expect(replies.filter(({ status }) => status !== 201).map(outcome)).toEqual(
    Array(2).fill('422 limit_reached'),
  );
  expect(await listOf(owner, '/addresses')).toHaveLength(20);
});

test("a network key replaces a city's pincodes, under any of its names, and a bad push changes nothing", async () => {
  const { world } = server;
  const offer = async (pincode) =>
    ok(await world.api.get(`/delivery?pincode=${encodeURIComponent(pincode)}`));
  ok(await world.push('/pincodes/Pune', { pincodes: ['411001'] }));
  ok(await world.push('/pincodes/Bengaluru', { pincodes: ['560001', '560002'] }));
  expect(ok(await world.push('/pincodes/BANGALORE', { pincodes: ['560 002', '560002', 560003] }))).toEqual({
    city: 'Bengaluru',
    pincodes: ['560002', '560003'],
  });

  const clinicKey = await world.key((await world.clinic()).id);
  expect(outcome(await clinicKey.put('/pincodes/Bengaluru', { pincodes: [] }))).toBe('403 forbidden');
  expect(outcome(await world.push('/pincodes/Bengaluru', { pincodes: ['560001', '5600'] }))).toBe(
    '422 invalid',
  );
  expect(await offer('560001')).toEqual({ served: false });
  expect(await offer('560 002')).toEqual({ served: true, promisedBy: at('2027-03-01', '10:00') });
  expect(await listOf(world.api, '/delivery/cities')).toEqual(['Bengaluru', 'Pune']);

  ok(await world.push('/pincodes/Pune', { pincodes: [] }));
  expect(await listOf(world.api, '/delivery/cities')).toEqual(['Bengaluru']);
});

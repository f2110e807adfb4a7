import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';

const server = useTestServer({ sampleData: true });

test('the sample network has 16 clinics in 6 cities, each city with 24/7 cover', async () => {
  const { items } = ok(await server.world.api.get('/clinics'));
  const { cities } = ok(await server.world.api.get('/config'));
  expect(items).toHaveLength(16);
  expect(cities).toEqual(['Bengaluru', 'Delhi', 'Gurugram', 'Hyderabad', 'Mumbai', 'Pune']);
  expect(items.filter((clinic) => clinic.emergency24x7).map((clinic) => clinic.city)).toEqual(cities);
});

test('sample slots follow the clock 30 days ahead, and spare a day that a clinic pushed', async () => {
  const { world } = server;
  ok(await world.slots('indiranagar', '2027-04-05', [['10:00', 1, 60]]));
  await world.setNow('2027-03-10T08:00:00+05:30');

  const { items } = ok(
    await world.api.get('/availability/days?clinicId=indiranagar&serviceItemId=bath-and-brush'),
  );
  expect(items.at(-1)).toMatchObject({ date: '2027-04-09', free: 27 });
  expect(items.find((day) => day.date === '2027-04-05').free).toBe(1);
});

test('a forced fault answers as often as asked', async () => {
  const { api } = server.world;
  ok(await api.post('/demo/faults', { method: 'get', path: '/api/v1/services', respond: 429, times: 2 }));
  const replies = [await api.get('/services'), await api.get('/services'), await api.get('/services')];
  expect(replies.map((reply) => reply.status)).toEqual([429, 429, 200]);
  expect(replies[0].headers.get('retry-after')).toBe('30');
});

test('the API reference is generated, and served from local files', async () => {
  const { paths } = ok(await server.world.api.get('/openapi.json'));
  expect(paths['/api/v1/appointments'].post.responses).toHaveProperty('201');
  const script = await fetch(`${server.world.url}/api/v1/docs/static/swagger-ui-bundle.js`);
  expect(await script.text()).toContain('SwaggerUIBundle');
});

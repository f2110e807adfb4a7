import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { at, ok } from '../../testing/world';

const server = useTestServer();
const DAY = '2027-03-01';

test('a server whose clock lags cannot confirm both a lapsed hold and its replacement', async () => {
  const { world } = server;
  const [clinic, service] = [await world.clinic(), await world.service()];
  ok(await world.slots(clinic.id, DAY, [['15:00', 1]]));
  async function holdAt(clock) {
    await world.setNow(at(DAY, clock));
    const owner = await world.owner();
    const wanted = {
      clinicId: clinic.id,
      serviceItemId: service.id,
      start: at(DAY, '15:00'),
      payMode: 'online',
    };
    const { id } = ok(await owner.post('/appointments', { ...wanted, petId: (await world.pet(owner)).id }));
    return () => owner.post('/payments', { purpose: 'appointment', refId: id });
  }
  const payLapsed = await holdAt('08:00');
  const payReplacement = await holdAt('08:11');

  await world.setNow(at(DAY, '08:09'));
  expect(ok(await payReplacement()).status).toBe('success');
  expect((await payLapsed()).body.code).toBe('slot_filled');
  expect(await server.db.selectFrom('payments').select('status').execute()).toEqual([{ status: 'success' }]);
});

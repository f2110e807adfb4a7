import { expect, test } from 'vitest';

import { listOf } from '../../testing/booking-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok } from '../../testing/world';

const server = useTestServer();

async function scene() {
  const owner = await server.world.owner();
  const pet = await server.world.pet(owner);
  const list = () => listOf(owner, `/pets/${pet.id}/reminders`);
  return {
    owner,
    pet,
    list,
    dose: async (vaccineName: string, date: string, nextDueDate: string | null) =>
      ok(
        await owner.post(`/pets/${pet.id}/records`, {
          type: 'vaccination',
          title: 'Certificate',
          vaccineName,
          date,
          nextDueDate,
        }),
      ),
    edit: async ({ id }: { id: string }, patch: object) => ok(await owner.patch(`/records/${id}`, patch)),
    remove: async ({ id }: { id: string }) => ok(await owner.delete(`/records/${id}`)),
    open: async () =>
      (await list()).filter(({ done }) => !done).map(({ title, dueAt }) => `${title} ${dueAt.slice(0, 10)}`),
  };
}

test('a reminder is due at 09:00 in India, and follows its record through edits and deletion', async () => {
  const { dose, edit, remove, list, open } = await scene();
  const record = await dose('Rabies', '2027-02-01', '2028-02-01');
  const [reminder] = await list();
  expect(reminder).toMatchObject({
    type: 'vaccination',
    dueAt: at('2028-02-01', '09:00'),
    recordId: record.id,
  });

  await edit(record, { vaccineName: 'DHPPi', nextDueDate: '2027-08-01' });
  expect(await list()).toEqual([{ ...reminder, title: 'DHPPi', dueAt: at('2027-08-01', '09:00') }]);
  await edit(record, { nextDueDate: null });
  expect(await list()).toEqual([]);
  await edit(record, { nextDueDate: '2027-09-01' });
  expect(await open()).toEqual(['DHPPi 2027-09-01']);
  await remove(record);
  expect(await list()).toEqual([]);
});

test('the newest dose holds the reminder, in whatever order doses are entered', async () => {
  const { dose, remove, open } = await scene();
  await dose('Rabies', '2026-02-01', '2027-04-01');
  const newest = await dose('Rabies', '2027-02-01', '2028-02-01');
  await dose('Rabies', '2025-02-01', '2026-02-01');
  const sameDayCopy = await dose('Rabies', '2027-02-01', null);
  expect(await open()).toEqual(['Rabies 2028-02-01']);

  await remove(newest);
  expect(await open()).toEqual([]);
  await remove(sameDayCopy);
  expect(await open()).toEqual(['Rabies 2027-04-01']);
});

test.each([
  ['Rabies', ' RABIES  vaccine', 1],
  ['Anti-Rabies (ARV)', 'rabies booster', 1],
  ['7-in-1 (1st dose)', '७ in १, dose 2', 1],
  ['Kennel cough', 'KennelCough', 1],
  ['रेबीज़', ' रेबीज़।', 1],
  ['7-in-1', '9-in-1', 2],
  ['DHPP', 'DHPPi', 2],
  ['Booster', 'Vaccine', 2],
])('doses of "%s" and "%s" leave %i reminder(s)', async (older, newer, count) => {
  const { dose, open } = await scene();
  await dose(older, '2026-02-01', '2027-04-01');
  await dose(newer, '2027-02-01', '2028-02-01');
  expect(await open()).toHaveLength(count);
});

test('what the owner deleted, finished or moved stands until its own due date changes', async () => {
  const { owner, dose, edit, remove, list, open } = await scene();
  const rabies = await dose('Rabies', '2027-02-01', '2027-04-01');
  const lepto = await dose('Lepto', '2027-02-01', '2027-05-01');
  const dhppi = await dose('DHPPi', '2027-02-01', '2027-06-01');
  const [deleted, finished, moved] = await list();
  ok(await owner.delete(`/reminders/${deleted.id}`));
  ok(await owner.patch(`/reminders/${finished.id}`, { done: true }));
  ok(await owner.patch(`/reminders/${moved.id}`, { title: 'Ask Dr Rao', dueAt: at('2027-06-05', '09:00') }));

  for (const name of ['Corona', 'Rabies', 'Lepto'])
    await remove(await dose(name, '2027-02-20', '2027-07-01'));
  for (const record of [rabies, lepto, dhppi]) await edit(record, { title: 'Card', date: '2027-02-02' });
  expect(await open()).toEqual(['Ask Dr Rao 2027-06-05']);

  await edit(rabies, { nextDueDate: '2027-04-15' });
  expect(await open()).toEqual(['Rabies 2027-04-15', 'Ask Dr Rao 2027-06-05']);
});

test("a clinic's record brings its reminder, once, and takes it away when retracted", async () => {
  const { world } = server;
  const { owner, pet, open } = await scene();
  const { id } = await world.clinic();
  const clinic = await world.key(id);
  ok(await clinic.post(`/clinics/${id}/check-ins`, { phone: owner.phone }));
  const record = {
    petId: pet.id,
    type: 'vaccination',
    title: 'Rabies',
    date: '2027-03-01',
    nextDueDate: '2028-03-01',
  };

  ok(await clinic.put(`/clinics/${id}/records/r1`, record));
  ok(await clinic.put(`/clinics/${id}/records/r1`, record));
  expect(await open()).toEqual(['Rabies 2028-03-01']);
  ok(await clinic.delete(`/clinics/${id}/records/r1`));
  expect(await open()).toEqual([]);
});

test('a record that a clinic filed under the wrong pet takes its reminder to the right one', async () => {
  const [first, second] = [await scene(), await scene()];
  const path = `/clinics/${(await server.world.clinic()).id}/records/dose`;
  const dose = { type: 'vaccination', title: 'Rabies', date: '2027-02-01', nextDueDate: '2028-02-01' };
  const fileUnder = async ({ pet }: typeof first) =>
    ok(await server.world.push(path, { ...dose, petId: pet.id }));

  await fileUnder(second);
  await fileUnder(first);
  expect([await first.open(), await second.open()]).toEqual([['Rabies 2028-02-01'], []]);
  ok(await first.owner.delete(`/pets/${first.pet.id}`));
  await fileUnder(second);
  expect(await second.open()).toEqual(['Rabies 2028-02-01']);
});

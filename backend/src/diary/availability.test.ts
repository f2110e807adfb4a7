import { slotSchema } from '@pet-clinic/contracts/availability';
import { expect, it } from 'vitest';

import { DAY, diaryScene } from '../../testing/diary-scene';
import { useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();
const read = async (path: string) => ok(await server.world.api.get(path));
const seatAt = (...clocks: string[]) => clocks.map((clock) => [clock, 1] as const);

it('offers a start only where the whole service fits, and frees a hold the instant it ends', async () => {
  const rows = seatAt('10:00', '10:30', '11:00', '14:00', '14:30', '15:00');
  const { book, available, booked } = await diaryScene(server.world, rows, { durationMin: 45 });
  const untouched = [true, true, false, true, true, false];
  expect(await available()).toEqual(untouched);

  ok(await book('14:30', { payMode: 'online' }));
  await server.world.setNow('2027-03-01T08:09:59+05:30');
  expect(await booked()).toEqual([0, 0, 0, 0, 1, 1]);
  expect(await available()).toEqual([true, true, false, false, false, false]);
  await server.world.setNow('2027-03-01T08:10:00+05:30');
  expect(await available()).toEqual(untouched);
});

it('sends slots in their documented shape, though no schema reads that reply', async () => {
  const { where } = await diaryScene(server.world, seatAt('10:00'));
  const reply = await read(`/slots?${where}&category=grooming&date=${DAY}`);
  expect(reply).toEqual({ items: [slotSchema.parse(reply.items[0])] });
});

it("counts future starts on India's today and the 30 days after, and tells full from closed", async () => {
  const { world } = server;
  const { clinic, where, book, available } = await diaryScene(world, seatAt('10:00'));
  ok(await book('10:00'));
  for (const date of ['2027-03-02', '2027-04-01', '2027-04-02']) {
    ok(await world.slots(clinic.id, date, seatAt('00:30', '01:00', '23:30')));
  }
  await world.setNow(at('2027-03-02', '00:30'));

  const { items } = await read(`/availability/days?${where}`);
  expect(items).toHaveLength(31);
  expect(items.filter((day: { closed: boolean }) => !day.closed)).toEqual([
    { date: '2027-03-02', free: 2, closed: false },
    { date: DAY, free: 0, closed: false },
    { date: '2027-04-01', free: 3, closed: false },
  ]);
  expect(await available('2027-03-02')).toEqual([false, true, true]);
  expect(await available('2027-04-02')).toEqual([false, false, false]);
});

it("finds each clinic's earliest start, and the alternatives to one that has filled", async () => {
  const { world } = server;
  const rows = seatAt('09:00', '09:30', '10:00', '11:00', '11:30');
  const { clinic, service, key, path, where } = await diaryScene(world, rows, {
    category: 'surgery',
    durationMin: 60,
  });
  const [other, closed, emergency] = [
    await world.clinic(),
    await world.clinic({ closures: [{ date: DAY }] }),
    await world.clinic({ emergency24x7: true }),
  ];
  const surgeries = rows.map(([clock]) => [clock, 1, 30, 'surgery'] as const);
  for (const { id } of [clinic, other, closed]) ok(await world.slots(id, DAY, surgeries));
  ok(await world.slots(emergency.id, DAY, rows));
  const desk = { serviceCategory: 'surgery', start: at(DAY, '09:30'), durationMin: 30 };
  ok(await key.put(`${path}/desk-bookings/taken`, desk));

  const here = { clinicId: clinic.id, start: at(DAY, '11:00') };
  const there = { clinicId: other.id, start: at(DAY, '09:00') };
  expect((await read(`/availability/earliest?serviceItemId=${service.id}`)).items).toEqual([there, here]);
  expect(await read(`/availability/alternatives?${where}&start=${there.start}`)).toEqual({
    sameClinic: [here],
    sameTime: [there],
  });
});

it('says why a question has no answer', async () => {
  const { where } = await diaryScene(server.world, []);
  for (const [path, refusal] of [
    [`/slots?clinicId=nowhere&category=grooming&date=${DAY}`, '404 not_found'],
    [`/slots?${where}&category=surgery&date=${DAY}`, '422 wrong_category'],
    [`/slots?${where}&category=grooming&date=2027-02-30`, '422 invalid'],
    ['/availability/earliest?serviceItemId=nothing', '404 not_found'],
  ] as const) {
    expect(outcome(await server.world.api.get(path))).toBe(refusal);
  }
});

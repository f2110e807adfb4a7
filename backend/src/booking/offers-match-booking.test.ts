import { indiaClock, MINUTE_MS } from '@pet-clinic/contracts/india-time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bookingScene, DAY, listOf } from '../../testing/booking-scene';
import { TEST_NOW, useTestServer } from '../../testing/test-server';
import { at, ok, outcome } from '../../testing/world';

const server = useTestServer();

const slot = fc.record({
  gapMin: fc.constantFrom(0, 0, 0, 0, 15),
  minutes: fc.constantFrom(15, 30, 45),
  capacity: fc.constantFrom(1, 1, 2, 2, 3, 0),
});
const attempt = fc.record({
  position: fc.nat(7),
  durationMin: fc.constantFrom(15, 20, 30, 60, 90),
  payMode: fc.constantFrom('online', 'clinic'),
  waitMin: fc.constantFrom(0, 0, 5, 10),
});

test('a start is listed as available exactly when booking accepts it', async () => {
  const { world } = server;
  const seen = new Set<string>();
  const diaries = fc.array(slot, { minLength: 3, maxLength: 8 });
  const attempts = fc.array(attempt, { minLength: 8, maxLength: 12 });

  const agrees = fc.asyncProperty(diaries, attempts, async (diary, steps) => {
    let now = Date.parse(TEST_NOW);
    let end = Date.parse(at(DAY, '10:00'));
    const rows = diary.map(({ gapMin, minutes, capacity }) => {
      end += (gapMin + minutes) * MINUTE_MS;
      return [indiaClock(end - minutes * MINUTE_MS), capacity, minutes] as const;
    });
    const { clinic, newOwner } = await bookingScene(world, rows);

    for (const { position, durationMin, payMode, waitMin } of steps) {
      await world.setNow(new Date((now += waitMin * MINUTE_MS)).toISOString());
      const [owner, { id: serviceItemId }] = await Promise.all([newOwner(), world.service({ durationMin })]);
      const query = `clinicId=${clinic.id}&category=grooming&date=${DAY}&serviceItemId=${serviceItemId}`;
      const offers = await listOf(world.api, `/slots?${query}`);
      expect(offers.filter((offer) => offer.booked > offer.capacity)).toEqual([]);

      const { start, available } = offers[position % offers.length];
      const reply = await owner.book(indiaClock(start), { serviceItemId, payMode });
      if (available) ok(reply);
      else expect(['409 slot_filled', '422 slot_unavailable']).toContain(outcome(reply));
      seen.add(outcome(reply));
    }
  });
  await fc.assert(agrees, { seed: 20270301, numRuns: 12, endOnFailure: true });
  expect(seen.size).toBe(3);
});

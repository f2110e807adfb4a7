import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deliveryFee, deliveryPromise } from './delivery';
import { DAY_MS, HOUR_MS, indiaInstant } from './india-time';

test('round the clock, the promise is 2 hours in store hours and the next 10:00 outside them', () => {
  const edges = [0, 8 * HOUR_MS, 21 * HOUR_MS, DAY_MS].flatMap((edge) => [edge - 1, edge]).slice(1, -1);
  const sinceMidnight = fc.oneof(fc.constantFrom(...edges), fc.nat(DAY_MS - 1));
  fc.assert(
    fc.property(fc.nat(1500), sinceMidnight, (day, elapsed) => {
      const midnight = indiaInstant('2027-01-01').getTime() + day * DAY_MS;
      const isOpen = elapsed >= 8 * HOUR_MS && elapsed < 21 * HOUR_MS;
      const nextTen = (elapsed < 8 * HOUR_MS ? 10 : 34) * HOUR_MS;
      expect(deliveryPromise(midnight + elapsed).getTime() - midnight).toBe(
        isOpen ? elapsed + 2 * HOUR_MS : nextTen,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('delivery is ₹49 below ₹499, and free from there', () => {
  expect([0, 49_899, 49_900, 49_901].map(deliveryFee)).toEqual([4900, 4900, 0, 0]);
});

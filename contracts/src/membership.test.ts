import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nextTerm } from './membership';

const dateOf = (day: number) => new Date(day * 86_400_000).toISOString().slice(0, 10);

test('a term covers exactly its days, with no overlap, no gap after a live term, and no day in the past', () => {
  const days = fc.integer({ min: 20_000, max: 24_000 });
  const daysLeft = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -800, max: 800 }));
  fc.assert(
    fc.property(days, daysLeft, fc.integer({ min: 1, max: 3660 }), (today, left, length) => {
      const start = Math.max(today, today + left + 1);
      expect(nextTerm(dateOf(today), dateOf(today + left), length)).toEqual({
        start: dateOf(start),
        end: dateOf(start + length - 1),
      });
    }),
    { seed: 7 },
  );
});

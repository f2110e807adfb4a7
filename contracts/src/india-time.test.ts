import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY_MS, indiaClock, indiaDate, indiaInstant, MINUTE_MS, shiftDate, weekdayOf } from './india-time';

const moments = fc.integer({ min: 0, max: 60_000_000 }).map((minutes) => minutes * MINUTE_MS);
const inKolkata = (locale: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, { timeZone: 'Asia/Kolkata', ...options });
const wallClock = inKolkata('sv-SE', { dateStyle: 'short', timeStyle: 'short' });
const weekday = inKolkata('en-US', { weekday: 'short' });

it('agrees with the time zone database, and turns back into the same moment', () => {
  fc.assert(
    fc.property(moments, (moment) => {
      const [date, clock] = [indiaDate(moment), indiaClock(moment)];
      expect(`${date} ${clock}`).toBe(wallClock.format(moment));
      expect(weekdayOf(date)).toBe(weekday.format(moment).toLowerCase());
      expect(indiaInstant(date, clock).getTime()).toBe(moment);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('shifts dates across months, years and leap days', () => {
  expect([shiftDate('2028-02-28', 1), shiftDate('2027-01-01', -1)]).toEqual(['2028-02-29', '2026-12-31']);
  fc.assert(
    fc.property(moments, fc.integer({ min: 0, max: 800 }), (moment, days) => {
      expect(shiftDate(indiaDate(moment), days)).toBe(wallClock.format(moment + days * DAY_MS).slice(0, 10));
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openStateAt, type Timetable } from './hours';
import { WEEKDAYS } from './india-time';

const MONDAY = Date.parse('2027-03-01T00:00:00+05:30');
const atHour = (hour: number) => MONDAY + hour * 3_600_000;
const dateOfDay = (day: number) => new Date(Date.UTC(2027, 2, 1 + day)).toISOString().slice(0, 10);
const clock = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
const daily = (opens: string, closes: string) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, [{ opens, closes }]]));

test('the state and its next change match a diary painted hour by hour', () => {
  const periods = fc.array(fc.tuple(fc.nat(23), fc.nat(24)), { maxLength: 3 });
  const week = fc.array(periods, { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(
      week,
      fc.array(fc.nat(12), { maxLength: 3 }),
      fc.integer({ min: 48, max: 480 }),
      (days, closed, halfHours) => {
        const open = new Set<number>();
        for (let day = 0; day < 35; day++)
          for (const [opens, closes] of closed.includes(day) ? [] : days[day % 7]!)
            for (let hour = opens; hour < (closes <= opens ? closes + 24 : closes); hour++)
              if (!closed.includes(day + Math.floor(hour / 24))) open.add(day * 24 + hour);
        const timetable: Timetable = {
          hours: Object.fromEntries(
            WEEKDAYS.map((name, day) => [
              name,
              days[day]!.map(([opens, closes]) => ({ opens: clock(opens), closes: clock(closes) })),
            ]),
          ),
          closures: closed.map((day) => ({ date: dateOfDay(day), reason: '' })),
        };
        const hour = Math.floor(halfHours / 2);
        const isOpen = open.has(hour);
        const change = Array.from({ length: 24 * 24 }, (_, ahead) => hour + ahead).find(
          (later) => open.has(later) !== isOpen,
        );
        expect(openStateAt(timetable, atHour(halfHours / 2))).toEqual({
          isOpen,
          changesAt: change && atHour(change),
        });
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test('a late period runs past midnight, unless the next date is a closure', () => {
  const hours = daily('11:00', '01:00');
  expect(openStateAt({ hours, closures: [] }, atHour(24.5))).toEqual({ isOpen: true, changesAt: atHour(25) });
  expect(openStateAt({ hours, closures: [{ date: '2027-03-02', reason: '' }] }, atHour(24.5))).toEqual({
    isOpen: false,
    changesAt: atHour(59),
  });
});

test('a clinic that never closes, or never opens, has no next change', () => {
  expect(openStateAt({ hours: daily('00:00', '24:00'), closures: [] }, MONDAY)).toEqual({ isOpen: true });
  expect(openStateAt({ hours: {}, closures: [] }, MONDAY)).toEqual({ isOpen: false });
});

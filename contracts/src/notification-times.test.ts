import fc from 'fast-check';
import { expect, test } from 'vitest';

import { notificationTimes } from './notification-times';
import { isDue, type Reminder, REMINDER_TYPES } from './reminders';

const HOUR = 3_600_000;
const NOW = Date.parse('2027-03-01T09:00:00+05:30');
const BLANK = { id: 'r', petId: 'p', title: 'Rabies', repeatDays: null, visitId: null, recordId: null };

const mostly = (usual: boolean) => fc.nat(4).map((roll) => (roll > 0 ? usual : !usual));
const anySettings = fc.record({
  vaccination: mostly(true),
  checkup: mostly(true),
  grooming: mostly(true),
  custom: mostly(true),
  earlyNotice: mostly(true),
});
const anyReminders = fc
  .array(
    fc.record({
      type: fc.constantFrom(...REMINDER_TYPES),
      dueAt: fc.integer({ min: -48, max: 300 }).map((hours) => new Date(NOW + hours * HOUR).toISOString()),
      done: mostly(false),
      visitId: fc.constantFrom(null, 'visit'),
    }),
    { maxLength: 120, size: 'max' },
  )
  .map((rows) => rows.map((row, index): Reminder => ({ ...BLANK, ...row, id: `r${index}` })));

test('the schedule is the soonest 60 of the notices that the settings allow and are still to come', () => {
  fc.assert(
    fc.property(anyReminders, anySettings, (reminders, settings) => {
      const owed = new Map<string, number>();
      for (const { id, type, done, dueAt, visitId } of reminders) {
        if (done || !settings[type]) continue;
        const onTheDay = Date.parse(dueAt) - (visitId ? 2 * HOUR : 0);
        if (onTheDay > NOW) owed.set(`${id} false`, onTheDay);
        if (settings.earlyNotice && onTheDay - 72 * HOUR > NOW) owed.set(`${id} true`, onTheDay - 72 * HOUR);
      }
      const soonest = [...owed.values()].sort((a, b) => a - b).slice(0, 60);

      const schedule = notificationTimes(reminders, settings, NOW);
      const names = schedule.map(({ reminder, isEarly }) => `${reminder.id} ${isEarly}`);
      expect(schedule.map(({ at }) => at)).toEqual(soonest);
      expect(names.map((name) => owed.get(name))).toEqual(soonest);
      expect(new Set(names).size).toBe(names.length);
    }),
    { seed: 5 },
  );
});

test("a reminder is due from three days before, by India's calendar, until it is done", () => {
  const reminder: Reminder = { ...BLANK, type: 'custom', done: false, dueAt: '2027-03-05T03:30:00.000Z' };
  expect(isDue(reminder, '2027-03-01T23:59:00+05:30')).toBe(false);
  expect(isDue(reminder, '2027-03-02T00:00:00+05:30')).toBe(true);
  expect(isDue(reminder, '2028-01-01T00:00:00+05:30')).toBe(true);
  expect(isDue({ ...reminder, done: true }, '2027-03-05T09:00:00+05:30')).toBe(false);
});

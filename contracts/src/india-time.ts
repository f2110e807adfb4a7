export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has no daylight saving, and named zones are unreliable on Hermes, so the offset is fixed.
const INDIA_OFFSET = '+05:30';
export const INDIA_OFFSET_MINUTES = 330;

export type Moment = Date | string | number;

export const epochMs = (moment: Moment): number => new Date(moment).getTime();

const wallClock = (moment: Moment): string =>
  new Date(epochMs(moment) + INDIA_OFFSET_MINUTES * MINUTE_MS).toISOString();

/** The date in India at that moment, as YYYY-MM-DD. */
export const indiaDate = (moment: Moment): string => wallClock(moment).slice(0, 10);

/** The time of day in India at that moment, as HH:mm. */
export const indiaClock = (moment: Moment): string => wallClock(moment).slice(11, 16);

/** The moment at which India's clocks show `clock` (HH:mm) on `date`. */
export const indiaInstant = (date: string, clock = '00:00'): Date =>
  new Date(`${date}T${clock}:00${INDIA_OFFSET}`);

export const shiftDate = (date: string, days: number): string =>
  indiaDate(indiaInstant(date).getTime() + days * DAY_MS);

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
type Weekday = (typeof WEEKDAYS)[number];

export const weekdayOf = (date: string): Weekday => WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7] as Weekday;

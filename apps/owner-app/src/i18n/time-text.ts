import {
  epochMs,
  INDIA_OFFSET_MINUTES,
  indiaClock,
  indiaDate,
  type Moment,
  shiftDate,
} from '@pet-clinic/contracts/india-time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { translator } from './index';

/** A plain date (YYYY-MM-DD) in any date-fns pattern. */
export const patternedDate = (date: string, pattern: string): string => format(parseISO(date), pattern);

/** "Thu 7 Jan", from a plain date. */
export const dayText = (date: string): string => patternedDate(date, 'EEE d MMM');

/** "7 Jan 2027", from a plain date. */
export const dateText = (date: string): string => patternedDate(date, 'd MMM yyyy');

/** "Today", "Tomorrow" or "Thu 7 Jan", from a plain date. */
export function nearDayText(date: string, now: Moment): string {
  const today = indiaDate(now);
  if (date === today) return translator.t('common.today');
  return date === shiftDate(today, 1) ? translator.t('common.tomorrow') : dayText(date);
}

/** "10:30 am" from HH:mm. With `short`, a full hour reads "9 pm". */
export function clockText(clock: string, { short = false } = {}): string {
  return patternedDate(`2000-01-15T${clock}`, short && clock.endsWith(':00') ? 'h aaa' : 'h:mm aaa');
}

export const isPhoneOnIndiaTime = (): boolean => new Date().getTimezoneOffset() === -INDIA_OFFSET_MINUTES;

/** Adds "IST" on a phone that is set to another zone. */
export const withZone = (time: string): string =>
  isPhoneOnIndiaTime() ? time : translator.t('common.indiaTime', { time });

/** "10:30 am", in India. */
export const timeText = (moment: Moment): string => withZone(clockText(indiaClock(moment)));

/** "Thu 7 Jan, 10:30 am", in India. Given `now`, near days read "Today" and "Tomorrow". */
export function momentText(moment: Moment, now?: Moment): string {
  const date = indiaDate(moment);
  return `${now === undefined ? dayText(date) : nearDayText(date, now)}, ${timeText(moment)}`;
}

/** "9:05": the minutes and seconds left until a moment. */
export function countdownText(until: Moment, now: Moment): string {
  const seconds = Math.max(0, Math.floor((epochMs(until) - epochMs(now)) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

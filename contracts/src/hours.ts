import type { Clinic } from './clinics';
import { DAY_MS, epochMs, indiaDate, indiaInstant, type Moment, shiftDate, weekdayOf } from './india-time';

export type Timetable = Pick<Clinic, 'hours' | 'closures'>;

interface OpenState {
  isOpen: boolean;
  /** When it next closes or opens, in epoch milliseconds. Absent if that is over a month away. */
  changesAt?: number;
}

const DAYS_AHEAD = 31;

export const closureOn = ({ closures }: Timetable, date: string): Clinic['closures'][number] | undefined =>
  closures.find((closure) => closure.date === date);

/** The periods that open on a date. A closure covers its whole date, so it also ends the night before. */
function spansOn(timetable: Timetable, date: string): { from: number; to: number }[] {
  if (closureOn(timetable, date)) return [];
  const nextDate = shiftDate(date, 1);
  const limit = closureOn(timetable, nextDate) ? epochMs(indiaInstant(nextDate)) : Infinity;
  return (timetable.hours[weekdayOf(date)] ?? [])
    .map(({ opens, closes }) => ({
      from: epochMs(indiaInstant(date, opens)),
      to: Math.min(limit, epochMs(indiaInstant(date, closes)) + (closes <= opens ? DAY_MS : 0)),
    }))
    .filter(({ from, to }) => from < to)
    .sort((one, other) => one.from - other.from);
}

/** Whether the doors are open, and until when. Periods that touch or overlap count as one. */
export function openStateAt(timetable: Timetable, moment: Moment): OpenState {
  const now = epochMs(moment);
  let openUntil = now;
  for (let day = -1; day <= DAYS_AHEAD; day++) {
    for (const { from, to } of spansOn(timetable, shiftDate(indiaDate(now), day))) {
      if (from > openUntil) return { isOpen: openUntil > now, changesAt: openUntil > now ? openUntil : from };
      openUntil = Math.max(openUntil, to);
    }
  }
  const isOpen = openUntil > now;
  return isOpen && openUntil < now + DAYS_AHEAD * DAY_MS ? { isOpen, changesAt: openUntil } : { isOpen };
}

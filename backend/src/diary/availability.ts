import type {
  Alternatives,
  AlternativesQuery,
  ClinicStart,
  DayRoom,
  DaysQuery,
  SlotsQuery,
} from '@pet-clinic/contracts/availability';
import { epochMs } from '@pet-clinic/contracts/india-time';
import { sql } from 'kysely';

import type { Snapshot } from '../common/backend';

/** The whole reply, as JSON text. */
export async function slotsOfDay({ db, now }: Snapshot, query: SlotsQuery): Promise<string> {
  const { clinicId, category, date, serviceItemId, movingId } = query;
  const day = sql<{ slots: string }>`
    select day_slots(${clinicId}, ${category}, ${date}, ${serviceItemId}, ${movingId}, ${now}) as slots`;
  return `{"items":${(await day.execute(db)).rows[0]?.slots}}`;
}

export async function daysWithRoom({ db, now }: Snapshot, query: DaysQuery): Promise<DayRoom[]> {
  const days = sql<DayRoom>`select * from days_with_room(${query.clinicId}, ${query.serviceItemId}, ${query.movingId}, ${now})`;
  return (await days.execute(db)).rows;
}

export async function earliestStarts({ db, now }: Snapshot, serviceItemId: string): Promise<ClinicStart[]> {
  const starts = sql<ClinicStart>`
    select * from first_free_starts(${serviceItemId}, null, ${now}, booking_horizon(${now}), ${now}) order by start, clinic_id`;
  return (await starts.execute(db)).rows;
}

/** What to offer an owner whose chosen start has just been taken. */
export async function alternativesTo({ db, now }: Snapshot, query: AlternativesQuery): Promise<Alternatives> {
  const { clinicId, serviceItemId, movingId, start } = query;
  const justAfter = new Date(epochMs(start) + 1);
  const [sameClinic, sameTime] = await Promise.all([
    sql<ClinicStart>`
      select ${clinicId} as clinic_id, start
      from nearest_free_starts(${clinicId}, ${serviceItemId}, ${movingId}, ${start}, ${now}) start order by start`.execute(
      db,
    ),
    sql<ClinicStart>`
      select * from first_free_starts(${serviceItemId}, ${movingId}, ${start}, ${justAfter}, ${now})
      where clinic_id <> ${clinicId}`.execute(db),
  ]);
  return { sameClinic: sameClinic.rows, sameTime: sameTime.rows };
}

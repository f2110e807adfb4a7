import { idSchema, instantInputSchema, type Paged } from '@pet-clinic/contracts/common';
import type { Visit, VisitsQuery } from '@pet-clinic/contracts/visits';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import { presentVisit, type VisitDetail } from './present-visit';
import type { Snapshot } from '../common/backend';
import { readCursor, toPage } from '../common/paging';
import { notFound } from '../common/refusal';

const positionSchema = z.tuple([instantInputSchema, idSchema]);

const isUpcoming = (now: Date): RawBuilder<boolean> =>
  sql`is_upcoming(visit.status, visit.ends_at, visit.hold_until, ${now})`;

/** `clauses` follow the word "where", and name the row `visit`. */
async function visitsWhere({ db, now }: Snapshot, clauses: RawBuilder<unknown>): Promise<Visit[]> {
  const query = sql<VisitDetail>`select detail.* from appointments visit, detail_of(visit) detail where ${clauses}`;
  return (await query.execute(db)).rows.map((row) => presentVisit(row, now));
}

export async function requireVisit(snapshot: Snapshot, userId: string, id: string): Promise<Visit> {
  const [visit] = await visitsWhere(snapshot, sql`visit.id = ${id} and visit.user_id = ${userId}`);
  if (!visit) throw notFound('visit');
  return visit;
}

/** In the order in which slots are locked, so that cancelling them one by one cannot deadlock. */
export function upcomingVisitsOf(snapshot: Snapshot, userId: string): Promise<Visit[]> {
  return visitsWhere(
    snapshot,
    sql`visit.user_id = ${userId} and ${isUpcoming(snapshot.now)} order by visit.clinic_id, visit.category, visit.starts_at`,
  );
}

export async function listVisits(
  snapshot: Snapshot,
  userId: string,
  query: VisitsQuery,
): Promise<Paged<Visit>> {
  const { when, petId, cursor, limit } = query;
  const position = readCursor(cursor, positionSchema);
  const [beyond, direction] = when === 'upcoming' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const filters = [
    sql`visit.user_id = ${userId}`,
    when && sql`${isUpcoming(snapshot.now)} = ${when === 'upcoming'}`,
    petId && sql`visit.pet_id = ${petId}`,
    position && sql`(visit.starts_at, visit.id) ${beyond} (${position[0]}, ${position[1]})`,
  ].filter(Boolean);
  const visits = await visitsWhere(
    snapshot,
    sql`${sql.join(filters, sql` and `)} order by visit.starts_at ${direction}, visit.id ${direction} limit ${limit + 1}`,
  );
  return toPage(visits, limit, (visit) => [visit.start, visit.id]);
}

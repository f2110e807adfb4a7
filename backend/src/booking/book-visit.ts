import type { NewVisit, Visit } from '@pet-clinic/contracts/visits';
import { sql } from 'kysely';

import { presentVisit, type VisitDetail } from './present-visit';
import type { Snapshot } from '../common/backend';
import { newId } from '../common/ids';
import type { RequestIdentity } from '../common/owner-write';

/** One statement does it all: the owner's lock, the request key, the checks and the seats. */
export async function bookVisit(
  { db, now }: Snapshot,
  { userId, key, fingerprint }: RequestIdentity,
  wanted: NewVisit,
): Promise<Visit> {
  const { petId, clinicId, serviceItemId, start, payMode, notes } = wanted;
  const { rows } = await sql<VisitDetail>`
    select * from book_visit(${newId()}, ${userId}, ${petId}, ${clinicId}, ${serviceItemId}, ${start}, ${payMode},
      ${notes ?? ''}, ${now}, ${key}, ${fingerprint})`.execute(db);
  return presentVisit(rows[0] as VisitDetail, now);
}

import type { Conflicts } from '@pet-clinic/contracts/clinic-system';
import { type RawBuilder, sql } from 'kysely';

import type { UnitOfWork } from '../common/unit-of-work';

/** No booking at this clinic starts or ends while the lock is held, so a push sees all that it affects. */
export async function lockDiary({ db }: UnitOfWork, clinicId: string): Promise<void> {
  await sql`select lock_diary(${clinicId})`.execute(db);
}

async function liveClaimsWhere(
  { db, now }: UnitOfWork,
  clinicId: string,
  isAffected: RawBuilder<boolean>,
): Promise<Conflicts> {
  const { rows } = await sql<{ id: string | null; externalId: string | null }>`
    select id, external_id from claims claim
    where clinic_id = ${clinicId} and starts_at > ${now}::timestamptz - interval '12 hours' and ends_at > ${now}
      and (hold_until is null or hold_until > ${now}) and ${isAffected}
    order by starts_at, id`.execute(db);
  return {
    conflicts: rows.flatMap((row) => row.id ?? []),
    deskConflicts: rows.flatMap((row) => row.externalId ?? []),
  };
}

/** Bookings on a closed day, in a category that the clinic has dropped, or at a retired clinic. */
export function bookingsOffSale(unit: UnitOfWork, clinicId: string): Promise<Conflicts> {
  return liveClaimsWhere(
    unit,
    clinicId,
    sql`not (select on_sale from span_fit(clinic_id, category, claim.starts_at, claim.ends_at, ${unit.now}))`,
  );
}

/** Bookings in a span whose slots are gone or hold more bookings than seats. */
export function bookingsWithoutRoom(
  unit: UnitOfWork,
  clinicId: string,
  from: Date,
  until: Date,
): Promise<Conflicts> {
  return liveClaimsWhere(
    unit,
    clinicId,
    sql`touches(starts_at, ends_at, ${from}, ${until}) and (
      select is_oversold or not is_covered from span_fit(clinic_id, category, claim.starts_at, claim.ends_at, ${unit.now}))`,
  );
}

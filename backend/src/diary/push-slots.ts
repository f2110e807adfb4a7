import type { Conflicts, SlotPush } from '@pet-clinic/contracts/clinic-system';
import { indiaInstant, shiftDate } from '@pet-clinic/contracts/india-time';
import { sql } from 'kysely';

import { checkPush } from './check-push';
import { bookingsWithoutRoom, lockDiary } from './conflicts';
import type { UnitOfWork } from '../common/unit-of-work';

/** Replaces a clinic's slots on a range of dates. Bookings are rows of their own, so none can be lost. */
export async function pushSlots(unit: UnitOfWork, clinicId: string, push: SlotPush): Promise<Conflicts> {
  const from = indiaInstant(push.from);
  const until = indiaInstant(shiftDate(push.to, 1));

  await lockDiary(unit, clinicId);
  await unit.db
    .deleteFrom('slots')
    .where('clinicId', '=', clinicId)
    .where('startsAt', '>=', from.toISOString())
    .where('startsAt', '<', until.toISOString())
    .execute();
  await checkPush(unit, clinicId, push, from, until);
  await sql`
    insert into slots (clinic_id, category, starts_at, ends_at, capacity)
    select ${clinicId}, "serviceCategory", start, start + "durationMin" * interval '1 minute', capacity
    from json_to_recordset(${JSON.stringify(push.slots)})
      as pushed("serviceCategory" text, start timestamptz, "durationMin" int, capacity int)
    order by 2, 3`.execute(unit.db);
  return bookingsWithoutRoom(unit, clinicId, from, until);
}

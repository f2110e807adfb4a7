import type { DeskBooking, DeskBookingPush, ExternalIdParams } from '@pet-clinic/contracts/clinic-system';
import { epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';

import { type Reach, requireClinic, requirePetInReach } from '../clinic-system';
import { lockOwner, type UnitOfWork } from '../common/unit-of-work';

/** The write fires the same trigger as an owner's booking, which takes or refuses the seats. */
export async function putDeskBooking(
  unit: UnitOfWork,
  reach: Reach,
  { id: clinicId, externalId }: ExternalIdParams,
  { serviceCategory, start, durationMin, petId = null }: DeskBookingPush,
): Promise<DeskBooking> {
  await requireClinic(unit, reach, clinicId);
  const userId = petId && (await requirePetInReach(unit, reach, petId));
  if (userId) await lockOwner(unit, userId);

  const end = new Date(epochMs(start) + durationMin * MINUTE_MS).toISOString();
  const booking = {
    userId,
    petId,
    category: serviceCategory,
    startsAt: start,
    endsAt: end,
    changedAt: unit.now,
  };
  await unit.db
    .insertInto('deskBookings')
    .values({ clinicId, externalId, ...booking })
    .onConflict((conflict) => conflict.columns(['clinicId', 'externalId']).doUpdateSet(booking))
    .execute();
  return { clinicId, externalId, serviceCategory, start, end, petId };
}

export async function deleteDeskBooking(
  unit: UnitOfWork,
  reach: Reach,
  { id, externalId }: ExternalIdParams,
): Promise<void> {
  await requireClinic(unit, reach, id);
  await unit.db
    .deleteFrom('deskBookings')
    .where('clinicId', '=', id)
    .where('externalId', '=', externalId)
    .execute();
}

import { epochMs } from '@pet-clinic/contracts/india-time';
import type { Visit, VisitMove } from '@pet-clinic/contracts/visits';

import { requireVisit } from './read-visits';
import { requireChangeable } from './require-changeable';
import { updateVisit } from './update-visit';
import { notFound } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

/** One update frees the old seats and takes the new, so a refusal leaves the visit where it was. */
export async function rescheduleVisit(
  unit: UnitOfWork,
  userId: string,
  id: string,
  move: VisitMove,
): Promise<Visit> {
  const visit = await requireVisit(unit, userId, id);
  requireChangeable(visit);
  const clinic = await unit.db
    .selectFrom('clinics')
    .select(['id as clinicId', 'name as clinicName'])
    .where('id', '=', move.clinicId ?? visit.clinicId)
    .executeTakeFirstOrThrow(() => notFound('clinic'));

  const endsAt = new Date(epochMs(move.start) + epochMs(visit.end) - epochMs(visit.start));
  const moved = await updateVisit(unit, visit, { ...clinic, startsAt: move.start, endsAt });
  await unit.announce('visitChanged', moved);
  return moved;
}

import type { VisitOutcome } from '@pet-clinic/contracts/clinic-system';
import type { Visit } from '@pet-clinic/contracts/visits';

import { type Reach, requireReachOver } from '../clinic-system';
import { cancelAndRefund } from './cancel-visit';
import { requireVisit } from './read-visits';
import { updateVisit } from './update-visit';
import { type Backend, snapshotOf } from '../common/backend';
import { notFound, Refusal } from '../common/refusal';
import { withOwnerLock } from '../common/unit-of-work';

type Outcome = VisitOutcome['status'];

/** A pet that comes late turns a no-show into a completed visit, and a clinic may cancel at any time. */
const ALLOWED_FROM: Record<Outcome, Visit['status'][]> = {
  completed: ['confirmed', 'no_show'],
  no_show: ['confirmed'],
  cancelled: ['pending_payment', 'confirmed', 'completed', 'no_show'],
};

export async function recordOutcome(
  backend: Backend,
  reach: Reach,
  id: string,
  { status, reason }: VisitOutcome,
): Promise<Visit> {
  const { userId } = await backend.db
    .selectFrom('appointments')
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('visit'));

  await withOwnerLock(backend, userId, async (unit) => {
    const visit = await requireVisit(unit, userId, id);
    requireReachOver(reach, visit.clinicId);
    if (visit.status === status && !visit.holdUntil) return;
    if (!ALLOWED_FROM[status].includes(visit.holdUntil ? 'pending_payment' : visit.status)) {
      throw new Refusal(422, 'wrong_status', `A visit that is ${visit.status} cannot become ${status}.`);
    }
    if (status === 'cancelled') return cancelAndRefund(unit, visit, 'clinic', reason || null);
    await unit.announce('visitChanged', await updateVisit(unit, visit, { status }));
  });
  return requireVisit(snapshotOf(backend), userId, id);
}

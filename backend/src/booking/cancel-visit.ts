import type { Visit } from '@pet-clinic/contracts/visits';

import type { UnitOfWork } from '../common/unit-of-work';
import { refundItem } from '../payments';
import { requireVisit } from './read-visits';
import { requireChangeable } from './require-changeable';
import { updateVisit } from './update-visit';

export async function cancelAndRefund(
  unit: UnitOfWork,
  visit: Visit,
  cancelledBy: Visit['cancelledBy'],
  cancelReason: string | null,
): Promise<void> {
  const cancelled = await updateVisit(unit, visit, {
    status: 'cancelled',
    holdUntil: null,
    cancelledBy,
    cancelReason,
  });
  await refundItem(unit, { userId: visit.userId, purpose: 'appointment', refId: visit.id });
  await unit.announce('visitChanged', cancelled);
}

export async function cancelOwnVisit(unit: UnitOfWork, userId: string, id: string): Promise<void> {
  const visit = await requireVisit(unit, userId, id);
  // A hold that has run out can still be paid for until it is dropped.
  if (visit.holdUntil) return cancelAndRefund(unit, visit, 'owner', visit.cancelReason ?? 'owner_cancelled');
  if (visit.status === 'cancelled') return;
  requireChangeable(visit);
  await cancelAndRefund(unit, visit, 'owner', 'owner_cancelled');
}

import type { Visit } from '@pet-clinic/contracts/visits';

import type { UnitOfWork } from '../common/unit-of-work';
import { notPayable, type Payable } from '../payments';
import { requireVisit } from './read-visits';
import { updateVisit } from './update-visit';

/** If the hold has run out, the database runs every booking check again. */
function confirmHold(unit: UnitOfWork, visit: Visit, payMode: Visit['payMode']): Promise<Visit> {
  if (!visit.holdUntil) throw notPayable('This visit is not waiting for payment.');
  return updateVisit(unit, visit, { status: 'confirmed', holdUntil: null, payMode });
}

export const settleVisit: Payable = async (unit, userId, id) => {
  const visit = await confirmHold(unit, await requireVisit(unit, userId, id), 'online');
  const desc = `${visit.serviceName} for ${visit.petName} at ${visit.clinicName} (${visit.reference})`;
  return {
    lines: [{ desc, qty: 1, amountPaise: visit.pricePaise }],
    discountPaise: visit.discountPaise,
    deliveryPaise: 0,
    totalPaise: visit.amountPaise,
  };
};

export async function switchToPayAtClinic(unit: UnitOfWork, userId: string, id: string): Promise<Visit> {
  const visit = await requireVisit(unit, userId, id);
  return visit.status === 'confirmed' ? visit : confirmHold(unit, visit, 'clinic');
}

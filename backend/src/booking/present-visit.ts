import { isChangeable, type Visit } from '@pet-clinic/contracts/visits';

import { EXPIRED_HOLD, hasRunOut } from '../payments';

/** A row of the SQL type `visit_detail`. */
export type VisitDetail = Omit<Visit, 'amountPaise' | 'canChange'>;

function afterExpiry(visit: VisitDetail, now: Date): VisitDetail {
  if (!visit.holdUntil || !hasRunOut(visit.holdUntil, now)) return visit;
  return {
    ...visit,
    ...EXPIRED_HOLD,
    history: [...visit.history, { event: 'cancelled', at: visit.holdUntil }],
  };
}

export function presentVisit(stored: VisitDetail, now: Date): Visit {
  const visit = afterExpiry(stored, now);
  return {
    ...visit,
    amountPaise: visit.pricePaise - visit.discountPaise,
    canChange:
      visit.status === 'pending_payment' || (visit.status === 'confirmed' && isChangeable(visit.start, now)),
  };
}

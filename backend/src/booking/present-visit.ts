import { epochMs } from '@pet-clinic/contracts/india-time';
import { isChangeable, type Visit } from '@pet-clinic/contracts/visits';

/** A row of the SQL type `visit_detail`. */
export type VisitDetail = Omit<Visit, 'amountPaise' | 'canChange'>;

/** Nothing is written when a hold runs out. It reads as cancelled from that instant. */
function afterExpiry(visit: VisitDetail, now: Date): VisitDetail {
  if (!visit.holdUntil || epochMs(visit.holdUntil) > now.getTime()) return visit;
  return {
    ...visit,
    status: 'cancelled',
    cancelledBy: 'system',
    cancelReason: 'hold_expired',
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

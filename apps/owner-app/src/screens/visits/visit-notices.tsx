import type { Visit } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HoldCountdown } from '@/components/payments/hold-countdown';
import { RefundNotice } from '@/components/payments/refund-notice';
import { Notice } from '@/components/ui/notice';
import { isExpiredHold } from '@/components/visits/visit-facts';

/** What has happened to a visit, or to its money, that the owner should see first. */
export function VisitNotices({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { status, holdUntil, cancelledBy, cancelReason, paymentState } = visit;
  return (
    <>
      {status === 'pending_payment' && holdUntil ? <HoldCountdown until={holdUntil} /> : null}
      {isExpiredHold(visit) && (
        <Notice tint="neutral" icon="timer" message={t('visits.cancelledBecause.hold_expired')} />
      )}
      {cancelledBy === 'clinic' && (
        <Notice
          tint="warning"
          title={t('visits.cancelledBecause.clinic')}
          message={cancelReason ?? undefined}
        />
      )}
      {cancelledBy !== 'clinic' && cancelReason === 'pet_deleted' && (
        <Notice tint="neutral" message={t('visits.cancelledBecause.pet_deleted')} />
      )}
      <RefundNotice state={paymentState} amountPaise={visit.amountPaise} />
    </>
  );
}

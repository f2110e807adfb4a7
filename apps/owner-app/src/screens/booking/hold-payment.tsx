import type { Visit } from '@pet-clinic/contracts/visits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingDraft } from './booking-draft';
import { openBookingStep } from './booking-plan';
import { Screen } from '@/components/foundation/screen';
import { PayButton } from '@/components/payments/pay-button';
import { PaymentPanel } from '@/components/payments/payment-panel';
import { isSlotLost, SlotLostSheet } from '@/components/slots/slot-lost-sheet';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Notice } from '@/components/ui/notice';
import { CancelVisitButton } from '@/components/visits/cancel-visit-button';
import { VisitPrice } from '@/components/visits/visit-price';
import { VisitSummary } from '@/components/visits/visit-summary';
import { usePayment } from '@/hooks/use-payment';
import { useSwitchToPayAtClinic } from '@/services/visits';

export function HoldPayment({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const payment = usePayment({ purpose: 'appointment', refId: visit.id }, visit.paymentState);
  const payAtClinic = useSwitchToPayAtClinic(visit.id);
  const [dismissed, dismiss] = useState<unknown>();

  const { petId, clinicId, serviceItemId, start } = visit;
  const isHeld = visit.status === 'pending_payment';
  const refusal = payAtClinic.error ?? payment.refusal;
  const isSettling = payment.isBusy || payment.phase === 'paid';

  function pay(): void {
    payAtClinic.reset();
    payment.pay();
  }

  function bookAfresh(time: { clinicId: string; start?: string }): void {
    dismiss(refusal);
    useBookingDraft.setState({ notesByPet: { [petId]: visit.notes }, payMode: visit.payMode });
    openBookingStep({ petId, serviceItemId, ...time });
  }

  return (
    <Screen
      title={t('booking.hold.title')}
      footer={
        <>
          <FailureNotice error={payAtClinic.error} />
          <PayButton
            payment={{ ...payment, pay }}
            amountPaise={visit.amountPaise}
            disabled={payAtClinic.isPending}
          />
          <Button
            variant="outline"
            label={t('booking.hold.payAtClinic')}
            busy={payAtClinic.isPending}
            disabled={isSettling}
            needsNetwork
            onPress={() => payAtClinic.mutate()}
          />
        </>
      }
    >
      <PaymentPanel payment={payment} holdUntil={isHeld ? visit.holdUntil : null} />
      {!isHeld && !isSlotLost(refusal) && (
        <Notice tint="warning" icon="timer" message={t('payments.holdOver')} />
      )}
      <VisitSummary visit={visit} />
      <VisitPrice serviceName={visit.serviceName} quote={visit} />
      {isHeld ? (
        <CancelVisitButton visit={visit} label={t('booking.hold.release')} disabled={isSettling} />
      ) : (
        <Button
          variant="tonal"
          label={t('booking.hold.otherTime')}
          disabled={isSettling}
          onPress={() => bookAfresh({ clinicId })}
        />
      )}
      {isSlotLost(refusal) && refusal !== dismissed && (
        <SlotLostSheet
          error={refusal}
          wanted={{ clinicId, serviceItemId, start }}
          onTake={bookAfresh}
          onSeeAll={() => bookAfresh({ clinicId })}
          onClose={() => dismiss(refusal)}
        />
      )}
    </Screen>
  );
}

import type { ClinicStart } from '@pet-clinic/contracts/availability';
import type { Clinic, ServiceItem } from '@pet-clinic/contracts/clinics';
import { epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { Pet } from '@pet-clinic/contracts/pets';
import { isChangeable } from '@pet-clinic/contracts/visits';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingDraft } from './booking-draft';
import { openBookingStep } from './booking-plan';
import { NotesField } from './notes-field';
import { PayModeChoice } from './pay-mode-choice';
import { StepFrame } from './step-frame';
import { usePlaceBooking } from './use-place-booking';
import { QueryView } from '@/components/foundation/query-view';
import { isSlotLost, SlotLostSheet } from '@/components/slots/slot-lost-sheet';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { ChangeDeadline } from '@/components/visits/change-deadline';
import { VisitPrice } from '@/components/visits/visit-price';
import { VisitSummary } from '@/components/visits/visit-summary';
import { useNow } from '@/hooks/use-now';
import { useServerConfig } from '@/services/config';
import { visitQuoteQuery } from '@/services/visits';

interface Props {
  service: ServiceItem;
  pet: Pet;
  clinic: Clinic;
  start: string;
}

export function ReviewStep({ service, pet, clinic, start }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const draft = useBookingDraft();
  const quote = useQuery(visitQuoteQuery(service.id));

  const amountPaise = quote.data?.amountPaise;
  const booking = usePlaceBooking(amountPaise);
  const canPayOnline = useServerConfig().data?.onlinePayment === true && amountPaise !== 0;
  const payMode = canPayOnline ? draft.payMode : 'clinic';
  const who = { serviceItemId: service.id, petId: pet.id };
  const time = { clinicId: clinic.id, start };
  const book = (at: ClinicStart): void =>
    booking.place({ ...who, ...at, payMode, notes: draft.notesByPet[pet.id] });

  function changeTime(): void {
    booking.reset();
    useBookingDraft.setState({ time });
    openBookingStep({ ...who, clinicId: clinic.id });
  }

  function takeAlternative(other: ClinicStart): void {
    router.setParams({ ...other });
    // A time that could not be cancelled again is shown with its warning first.
    if (isChangeable(other.start, now)) book(other);
    else booking.reset();
  }

  return (
    <StepFrame
      step={5}
      title={t('booking.review.title')}
      footer={
        <>
          {!isSlotLost(booking.error) && <FailureNotice error={booking.error} />}
          <Button
            label={
              payMode === 'online' && amountPaise
                ? t('payments.pay', { amount: rupeeText(amountPaise) })
                : t('booking.review.confirm')
            }
            busy={booking.isPending || booking.isSuccess}
            disabled={!quote.data}
            needsNetwork
            onPress={() => book(time)}
          />
        </>
      }
    >
      {!isChangeable(start, now) && <Notice tint="warning" message={t('booking.review.tooClose')} />}
      <VisitSummary
        visit={{
          ...time,
          category: service.category,
          serviceName: service.name,
          petName: pet.name,
          clinicName: clinic.name,
          end: new Date(epochMs(start) + service.durationMin * MINUTE_MS).toISOString(),
        }}
        timeAction={
          <IconButton
            icon="edit"
            color="primary"
            label={t('booking.review.changeTime')}
            onPress={changeTime}
          />
        }
        clinicAction={
          <IconButton
            icon="edit"
            color="primary"
            label={t('booking.review.changeClinic')}
            onPress={() => openBookingStep(who)}
          />
        }
      />
      <QueryView query={quote} skeletonRows={1}>
        {(price) => (
          <VisitPrice
            serviceName={service.name}
            quote={price}
            totalLabel={canPayOnline ? undefined : t('visits.money.atClinic')}
          />
        )}
      </QueryView>
      {canPayOnline && <PayModeChoice />}
      <NotesField petId={pet.id} />
      <ChangeDeadline start={start} />
      {isSlotLost(booking.error) && (
        <SlotLostSheet
          error={booking.error}
          wanted={{ ...time, serviceItemId: service.id }}
          onTake={takeAlternative}
          onSeeAll={changeTime}
          onClose={booking.reset}
        />
      )}
    </StepFrame>
  );
}

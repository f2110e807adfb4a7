import type { Clinic, ServiceItem } from '@pet-clinic/contracts/clinics';
import type { Pet } from '@pet-clinic/contracts/pets';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingDraft } from './booking-draft';
import { openBookingStep } from './booking-plan';
import { StepFrame } from './step-frame';
import { SlotPicker } from '@/components/slots/slot-picker';
import { useServerConfig } from '@/services/config';
import { visitQuoteQuery } from '@/services/visits';

interface Props {
  service: ServiceItem;
  pet: Pet;
  clinic: Clinic;
}

export function TimeStep({ service, pet, clinic }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useBookingDraft((draft) => draft.time);
  const diary = { clinicId: clinic.id, serviceItemId: service.id };
  // Loaded a step early, so that the review opens with its price and its ways to pay.
  useQuery(visitQuoteQuery(service.id));
  useServerConfig();

  function choose(start: string): void {
    useBookingDraft.setState({ time: { clinicId: clinic.id, start } });
    openBookingStep({ ...diary, petId: pet.id, start });
  }

  return (
    <StepFrame
      step={4}
      scroll={false}
      title={t('booking.time.title')}
      subtitle={`${service.name} · ${clinic.name}`}
    >
      <SlotPicker
        {...diary}
        category={service.category}
        chosenStart={time?.clinicId === clinic.id ? time.start : undefined}
        onChoose={choose}
      />
    </StepFrame>
  );
}

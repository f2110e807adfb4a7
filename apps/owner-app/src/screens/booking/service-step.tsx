import { SERVICE_CATEGORIES, type ServiceItem } from '@pet-clinic/contracts/clinics';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingDraft } from './booking-draft';
import { type BookingChoices, type BookingPlan, openBookingStep, suits } from './booking-plan';
import { ServiceOption } from './service-option';
import { StepFrame } from './step-frame';
import { Placeholder } from '@/components/foundation/placeholder';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';

interface Props {
  choices: BookingChoices;
  plan: BookingPlan;
  services: ServiceItem[];
}

export function ServiceStep({
  choices,
  plan: { category, pet, suitablePets, clinic },
  services,
}: Props): ReactElement {
  const { t } = useTranslation();
  const chosenId = useBookingDraft((draft) => draft.serviceItemId);
  // The type that the owner came for leads the row, so that it is in view.
  const [openedOn] = useState(category);
  const types = SERVICE_CATEGORIES.filter((type) => !clinic || clinic.services.includes(type)).sort(
    (a, b) => Number(b === openedOn) - Number(a === openedOn),
  );

  const candidates = pet ? [pet] : suitablePets;
  const isSuitable = (service: ServiceItem): boolean =>
    candidates.length === 0 || candidates.some((each) => suits(service, each));
  const listed = services
    .filter((service) => service.category === category)
    .sort((a, b) => Number(isSuitable(b)) - Number(isSuitable(a)));

  function choose(serviceItemId: string): void {
    useBookingDraft.setState({ serviceItemId });
    openBookingStep({ ...choices, serviceItemId });
  }

  return (
    <StepFrame
      step={2}
      title={t('booking.service.title')}
      subtitle={[pet && t('visits.forWhom', { pet: pet.name }), clinic?.name].filter(Boolean).join(' · ')}
      pinned={
        <ChipRow>
          {types.map((type) => (
            <Chip
              key={type}
              icon={type}
              label={t(`common.category.${type}`)}
              selected={type === category}
              onPress={() => router.setParams({ category: type })}
            />
          ))}
        </ChipRow>
      }
    >
      {listed.map((service) => (
        <ServiceOption
          key={service.id}
          service={service}
          suitable={isSuitable(service)}
          chosen={service.id === chosenId}
          onPress={() => choose(service.id)}
        />
      ))}
      {listed.length === 0 && (
        <Placeholder
          icon="search"
          title={t('booking.service.none.title')}
          message={t('booking.service.none.message')}
        />
      )}
    </StepFrame>
  );
}

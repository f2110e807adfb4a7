import type { ServiceItem } from '@pet-clinic/contracts/clinics';
import type { Pet } from '@pet-clinic/contracts/pets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openBookingStep } from './booking-plan';
import { StepFrame } from './step-frame';
import { ClinicList } from '@/components/clinics/clinic-list';
import { PetChip } from '@/components/pets/pet-chip';
import { ChipRow } from '@/components/ui/chip-row';
import { visitTitle } from '@/components/visits/visit-facts';
import { useLastUsedClinicId } from '@/services/visits';

interface Props {
  service: ServiceItem;
  pet: Pet;
  pets: Pet[];
}

export function ClinicStep({ service, pet, pets }: Props): ReactElement {
  const { t } = useTranslation();
  const lastUsedClinicId = useLastUsedClinicId();
  return (
    <StepFrame
      step={3}
      scroll={false}
      title={t('booking.clinic.title')}
      subtitle={visitTitle({ serviceName: service.name, petName: pet.name })}
      pinned={
        pets.length > 1 && (
          <ChipRow>
            {pets.map((each) => (
              <PetChip
                key={each.id}
                pet={each}
                selected={each.id === pet.id}
                onPress={() => router.setParams({ petId: each.id })}
              />
            ))}
          </ChipRow>
        )
      }
    >
      <ClinicList
        service={service}
        lastUsedClinicId={lastUsedClinicId}
        onChoose={(clinicId, start) =>
          openBookingStep({ serviceItemId: service.id, petId: pet.id, clinicId, start })
        }
      />
    </StepFrame>
  );
}

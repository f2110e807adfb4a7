import type { ServiceItem } from '@pet-clinic/contracts/clinics';
import type { Pet } from '@pet-clinic/contracts/pets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BookingChoices, openBookingStep } from './booking-plan';
import { StepFrame } from './step-frame';
import { Placeholder } from '@/components/foundation/placeholder';
import { FirstPetCard } from '@/components/pets/first-pet-card';
import { PetRow } from '@/components/pets/pet-row';
import { Card } from '@/components/ui/card';

interface Props {
  choices: BookingChoices;
  service: ServiceItem;
  /** Those that the service suits. */
  pets: Pet[];
  ownsPets: boolean;
}

const addPet = (): void => router.push({ pathname: '/pets/new', params: { from: 'booking' } });

/** The first half of step 3, shown only when the pet is not obvious. */
export function PetStep({ choices, service, pets, ownsPets }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StepFrame step={3} title={t('booking.clinic.petTitle')} subtitle={service.name}>
      {pets.map((pet) => (
        <Card key={pet.id} rows>
          <PetRow pet={pet} onPress={() => openBookingStep({ ...choices, petId: pet.id })} />
        </Card>
      ))}
      {!ownsPets && <FirstPetCard onAdd={addPet} />}
      {ownsPets && pets.length === 0 && (
        <Placeholder
          icon="paw"
          title={t('booking.clinic.noSuitablePet.title')}
          message={t('booking.clinic.noSuitablePet.message')}
          action={{ label: t('pets.add'), onPress: addPet, needsNetwork: true }}
        />
      )}
    </StepFrame>
  );
}

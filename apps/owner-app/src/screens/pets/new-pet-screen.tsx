import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetForm } from './pet-form';
import { leaveScreen } from '@/components/foundation/title-bar';

export function NewPetScreen(): ReactElement {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams<{ from?: string }>();
  return (
    <PetForm
      title={t('pets.add')}
      onSaved={(pet) => (from === 'booking' ? leaveScreen() : router.replace(`/pets/${pet.id}`))}
    />
  );
}

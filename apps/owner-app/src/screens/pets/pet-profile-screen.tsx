import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetSummary } from './pet-summary';
import { PetVisits } from './pet-visits';
import { WithPet } from './with-pet';
import { Screen } from '@/components/foundation/screen';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';

export function PetProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithPet>
      {(pet) => (
        <Screen
          title={pet.name}
          scroll={false}
          actions={
            <IconButton
              icon="edit"
              label={t('pets.editTitle', { name: pet.name })}
              needsNetwork
              onPress={() => router.push(`/pets/${pet.id}/edit`)}
            />
          }
          pinned={
            <>
              <PetSummary pet={pet} />
              <SectionTitle title={t('common.tabs.appointments')} />
            </>
          }
        >
          <PetVisits petId={pet.id} />
        </Screen>
      )}
    </WithPet>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetSummary } from './pet-summary';
import { PetVisits } from './pet-visits';
import { WithPet } from './with-pet';
import { Screen } from '@/components/foundation/screen';
import { PetRecords } from '@/components/records/pet-records';
import { PetReminders } from '@/components/reminders/pet-reminders';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';

const TABS = ['records', 'vaccinations', 'reminders', 'appointments'] as const;

export function PetProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? 'records';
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
              <SegmentedTabs
                label={t('pets.tabs.label')}
                options={TABS.map((value) => ({ value, label: t(`pets.tabs.${value}`) }))}
                value={tab}
                onChange={(chosen) => router.setParams({ tab: chosen })}
              />
            </>
          }
        >
          {tab === 'records' && <PetRecords petId={pet.id} />}
          {tab === 'vaccinations' && <PetRecords petId={pet.id} type="vaccination" />}
          {tab === 'reminders' && <PetReminders petId={pet.id} />}
          {tab === 'appointments' && <PetVisits petId={pet.id} />}
        </Screen>
      )}
    </WithPet>
  );
}

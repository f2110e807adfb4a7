import type { RecordType } from '@pet-clinic/contracts/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetSummary } from './pet-summary';
import { PetVisits } from './pet-visits';
import { WithPet } from './with-pet';
import { Screen } from '@/components/foundation/screen';
import { RecordTimeline } from '@/components/records/record-timeline';
import { TypeFilter } from '@/components/records/type-filter';
import { UploadButton } from '@/components/records/upload-button';
import { PetReminders } from '@/components/reminders/pet-reminders';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useLargeText } from '@/hooks/use-large-text';

const TABS = ['records', 'vaccinations', 'reminders', 'appointments'] as const;

export function PetProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((known) => known === params.tab) ?? 'records';
  const [filter, setFilter] = useState<RecordType>();
  const type = tab === 'vaccinations' ? 'vaccination' : filter;
  // Pinned, a summary in large text would leave the list no room, so it scrolls with it.
  const isLargeText = useLargeText();
  const showsRecords = tab === 'records' || tab === 'vaccinations';
  function tabContent(petId: string, header?: ReactElement): ReactElement {
    if (showsRecords) return <RecordTimeline key={type} petId={petId} type={type} header={header} />;
    if (tab === 'appointments') return <PetVisits petId={petId} header={header} />;
    return (
      <>
        {header}
        <PetReminders petId={petId} />
      </>
    );
  }

  return (
    <WithPet>
      {(pet) => (
        <Screen
          title={pet.name}
          scroll={tab === 'reminders'}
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
              {!isLargeText && <PetSummary pet={pet} />}
              <SegmentedTabs
                label={t('pets.profile')}
                options={TABS.map((value) => ({ value, label: t(`pets.tabs.${value}`) }))}
                value={tab}
                onChange={(chosen) => router.setParams({ tab: chosen })}
              />
              {tab === 'records' && <TypeFilter type={filter} onChange={setFilter} />}
            </>
          }
          footer={showsRecords && <UploadButton petId={pet.id} type={type} />}
        >
          {tabContent(pet.id, isLargeText ? <PetSummary pet={pet} /> : undefined)}
        </Screen>
      )}
    </WithPet>
  );
}

import type { RecordType } from '@pet-clinic/contracts/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { FirstPetCard } from '@/components/pets/first-pet-card';
import { PetChip } from '@/components/pets/pet-chip';
import { RecordTimeline } from '@/components/records/record-timeline';
import { TypeFilter } from '@/components/records/type-filter';
import { UploadButton } from '@/components/records/upload-button';
import { ChipRow } from '@/components/ui/chip-row';
import { usePetList } from '@/services/pets';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const [type, setType] = useState<RecordType>();
  const query = usePetList();
  const pets = query.data ?? [];
  const pet = pets.find(({ id }) => id === petId) ?? pets[0];

  if (!pet)
    return (
      <Screen title={t('records.title')}>
        {query.data ? (
          <FirstPetCard onAdd={() => router.push('/pets/new')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  return (
    <Screen
      title={t('records.title')}
      scroll={false}
      pinned={
        <>
          <ChipRow>
            {pets.map((option) => (
              <PetChip
                key={option.id}
                pet={option}
                selected={option === pet}
                onPress={() => router.setParams({ petId: option.id })}
              />
            ))}
          </ChipRow>
          <TypeFilter type={type} onChange={setType} />
        </>
      }
      footer={<UploadButton petId={pet.id} type={type} />}
    >
      <RecordTimeline key={`${pet.id} ${type}`} petId={pet.id} type={type} />
    </Screen>
  );
}

import { epochMs } from '@pet-clinic/contracts/india-time';
import { useInfiniteQuery, usePrefetchQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DueReminders } from './due-reminders';
import { NextVisitCard } from './next-visit-card';
import { PetSwitcher } from './pet-switcher';
import { Shortcuts } from './shortcuts';
import { EmergencyButton } from '@/components/clinics/emergency-button';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { FirstPetCard } from '@/components/pets/first-pet-card';
import { PetRow } from '@/components/pets/pet-row';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { useNow } from '@/hooks/use-now';
import { itemsOf } from '@/services/api/paged-query';
import { refreshAccountData } from '@/services/api/saved-queries';
import { serviceItemsQuery } from '@/services/clinics';
import { usePetList } from '@/services/pets';
import { useOwner } from '@/services/profile';
import { visitListQuery } from '@/services/visits';

export function OwnerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const owner = useOwner().data;
  const petList = usePetList();
  const upcoming = useInfiniteQuery(visitListQuery('upcoming'));
  const [chosenId, choose] = useState<string>();
  usePrefetchQuery(serviceItemsQuery);

  const firstName = owner?.name?.split(' ')[0];
  const pets = petList.data ?? [];
  const pet = pets.length === 1 ? pets[0] : pets.find(({ id }) => id === chosenId);
  // A list saved on the device can hold visits that have ended, and holds that have run out.
  const next = itemsOf(upcoming.data).find(
    (visit) => epochMs(visit.holdUntil ?? visit.end) > now && (!pet || visit.petId === pet.id),
  );

  return (
    <Screen
      isTab
      title={firstName ? t('home.greeting', { name: firstName }) : t('common.appName')}
      subtitle={owner?.city ?? undefined}
      actions={
        <IconButton
          icon="account"
          color="primary"
          label={t('common.tabs.account')}
          onPress={() => router.navigate('/account')}
        />
      }
      onRefresh={refreshAccountData}
    >
      {!petList.data && <QueryFallback query={petList} skeletonRows={1} />}
      {petList.data?.length === 0 && <FirstPetCard onAdd={() => router.push('/pets/new')} />}
      {pets.length > 0 && (
        <>
          <PetSwitcher pets={pets} chosenId={pet?.id} onChoose={choose} />
          {upcoming.data ? (
            <NextVisitCard visit={next} />
          ) : (
            <QueryFallback query={upcoming} skeletonRows={1} />
          )}
        </>
      )}
      <Shortcuts petId={pet?.id} />
      <EmergencyButton />
      <DueReminders pets={pet ? [pet] : pets} />
      {pets.length > 0 && (
        <>
          <SectionTitle title={t('home.yourPets')} />
          <Card rows>
            {pets.map((each) => (
              <PetRow
                key={each.id}
                pet={each}
                accessibilityLabel={t('pets.openProfile', { name: each.name })}
                onPress={() => router.push(`/pets/${each.id}`)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

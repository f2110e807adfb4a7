import type { Pet } from '@pet-clinic/contracts/pets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/pet-avatar';
import { factsText, kindText } from '@/components/pets/pet-facts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useLargeText } from '@/hooks/use-large-text';
import { useNow } from '@/hooks/use-now';

export function PetSummary({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useLargeText();
  return (
    <Card rows>
      <ListRow
        leading={!isLargeText && <PetAvatar pet={pet} size={56} />}
        title={kindText(pet)}
        subtitle={factsText(pet, now)}
        trailing={
          <Button
            compact
            label={t('pets.book')}
            accessibilityLabel={t('pets.bookFor', { name: pet.name })}
            needsNetwork
            onPress={() => router.push({ pathname: '/book', params: { petId: pet.id } })}
          />
        }
      />
    </Card>
  );
}

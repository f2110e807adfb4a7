import type { Pet } from '@pet-clinic/contracts/pets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetChip } from '@/components/pets/pet-chip';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { useOnline } from '@/hooks/use-online';

interface Props {
  pets: Pet[];
  chosenId: string | undefined;
  onChoose: (petId: string | undefined) => void;
}

/** A tap narrows Home to one pet; a tap on the pet already chosen opens its profile. */
export function PetSwitcher({ pets, chosenId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <ChipRow>
      {pets.length > 1 && (
        <Chip label={t('home.allPets')} selected={!chosenId} onPress={() => onChoose(undefined)} />
      )}
      {pets.map((pet) => (
        <PetChip
          key={pet.id}
          pet={pet}
          selected={pet.id === chosenId}
          onPress={() => (pet.id === chosenId ? router.push(`/pets/${pet.id}`) : onChoose(pet.id))}
        />
      ))}
      <Chip icon="add" label={t('pets.add')} disabled={!isOnline} onPress={() => router.push('/pets/new')} />
    </ChipRow>
  );
}

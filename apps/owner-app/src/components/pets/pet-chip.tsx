import type { Pet } from '@pet-clinic/contracts/pets';
import type { ReactElement } from 'react';

import { PetAvatar } from './pet-avatar';
import { Chip } from '@/components/ui/chip';

interface Props {
  pet: Pet;
  selected: boolean;
  onPress: () => void;
}

export function PetChip({ pet, selected, onPress }: Props): ReactElement {
  return (
    <Chip
      label={pet.name}
      leading={<PetAvatar pet={pet} size={30} />}
      selected={selected}
      onPress={onPress}
    />
  );
}

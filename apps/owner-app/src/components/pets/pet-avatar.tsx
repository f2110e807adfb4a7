import type { Pet } from '@pet-clinic/contracts/pets';
import type { ReactElement } from 'react';

import { RoundIcon } from '@/components/ui/round-icon';

interface Props {
  pet: Pick<Pet, 'species'>;
  size?: number;
}

export function PetAvatar({ pet, size = 44 }: Props): ReactElement {
  return <RoundIcon name={pet.species} tint="warning" size={size} />;
}

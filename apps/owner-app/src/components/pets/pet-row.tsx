import type { Pet } from '@pet-clinic/contracts/pets';
import type { ReactElement } from 'react';

import { PetAvatar } from './pet-avatar';
import { kindText } from './pet-facts';
import { ListRow } from '@/components/ui/list-row';

interface Props {
  pet: Pet;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function PetRow({ pet, ...rest }: Props): ReactElement {
  return <ListRow leading={<PetAvatar pet={pet} />} title={pet.name} subtitle={kindText(pet)} {...rest} />;
}

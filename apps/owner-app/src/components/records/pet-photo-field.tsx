import type { Species } from '@pet-clinic/contracts/pets';
import type { ReactElement } from 'react';

import { PetAvatar } from '@/components/pets/pet-avatar';

interface Props {
  /** The pet's `photoKey`. */
  value: string | null;
  onChange: (photoKey: string | null) => void;
  species: Species;
  /** The form holds Save back while a photo is on its way. */
  onBusyChange?: (isBusy: boolean) => void;
}

export function PetPhotoField({ value, species }: Props): ReactElement {
  return <PetAvatar pet={{ name: '', species, photoKey: value }} size={88} />;
}

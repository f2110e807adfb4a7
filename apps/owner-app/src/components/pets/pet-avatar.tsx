import type { Pet } from '@pet-clinic/contracts/pets';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { RoundIcon } from '@/components/ui/round-icon';
import { useStoredFile } from '@/services/downloads';

interface Props {
  pet: Pick<Pet, 'species' | 'photoKey'>;
  size?: number;
  /** A photo that is not saved yet. */
  previewUri?: string;
}

export function PetAvatar({ pet: { species, photoKey }, size = 44, previewUri }: Props): ReactElement {
  // A picture is decoded by its bytes, so a PNG shows too.
  const photo = useStoredFile(photoKey ? { key: photoKey, contentType: 'image/jpeg' } : null).data;
  const uri = previewUri ?? photo?.uri;
  if (!uri) return <RoundIcon name={species} tint="warning" size={size} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}

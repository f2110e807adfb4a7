import type { Pet } from '@pet-clinic/contracts/pets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileSources } from '@/components/files/file-sources';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { ReadyFile } from '@/services/uploads';

const MAX_EDGE = 640;

interface Props {
  pet: Pick<Pet, 'species' | 'photoKey'>;
  chosen: ReadyFile | undefined;
  /** Given no file, the photo is removed. */
  onChange: (photo?: ReadyFile) => void;
}

export function PetPhotoField({ pet, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const hasPhoto = Boolean(chosen ?? pet.photoKey);
  return (
    <FieldFrame label={t('pets.photo.label')}>
      {hasPhoto && (
        <ListRow
          leading={<PetAvatar pet={pet} previewUri={chosen?.uri} size={72} />}
          title={t(chosen ? 'pets.photo.chosen' : 'pets.photo.current')}
          trailing={<IconButton icon="close" label={t('pets.photo.remove')} onPress={onChange} />}
        />
      )}
      <FileSources
        sources={['camera', 'gallery']}
        room={1}
        maxEdge={MAX_EDGE}
        noRoom={t('pets.photo.onlyOne')}
        onChosen={([photo]) => photo && onChange(photo)}
      />
    </FieldFrame>
  );
}

import type { StoredFile } from '@pet-clinic/contracts/media';
import { MAX_RECORD_FILES, TOO_MANY_FILES } from '@pet-clinic/contracts/records';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileSources } from '@/components/files/file-sources';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { corner, space } from '@/design/tokens';
import type { ReadyFile } from '@/services/uploads';

// The small print of a photographed A4 page stays readable.
const MAX_EDGE = 3000;

export type RecordFile = StoredFile | ReadyFile;

interface Props {
  files: RecordFile[];
  onChange: (change: (files: RecordFile[]) => RecordFile[]) => void;
}

export function RecordFilesField({ files, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const room = MAX_RECORD_FILES - files.length;

  function row(file: RecordFile, index: number): ReactElement {
    const isNew = 'id' in file;
    const isPdf = file.contentType === 'application/pdf';
    const name = isNew ? file.name : t('records.files.numbered', { number: index + 1 });
    const kilobytes = Math.ceil((isNew ? file.content.size : file.sizeBytes) / 1024);
    return (
      <ListRow
        key={isNew ? file.id : file.key}
        icon={isPdf ? 'pdf' : 'image'}
        leading={
          isNew && !isPdf ? (
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel=""
              cachePolicy="none"
              style={styles.thumbnail}
            />
          ) : undefined
        }
        title={name}
        subtitle={
          kilobytes < 1024
            ? t('records.files.kilobytes', { size: kilobytes })
            : t('records.files.megabytes', { size: Math.round(kilobytes / 102.4) / 10 })
        }
        trailing={
          <IconButton
            icon="close"
            label={t('records.files.remove', { name })}
            onPress={() => onChange((current) => current.filter((other) => other !== file))}
          />
        }
      />
    );
  }

  return (
    <FieldFrame label={t('records.files.label')} hint={room === 0 ? TOO_MANY_FILES : t('records.files.hint')}>
      {files.length > 0 && (
        <Card rows style={styles.files}>
          {files.map(row)}
        </Card>
      )}
      <FileSources
        sources={['camera', 'gallery', 'files']}
        room={room}
        maxEdge={MAX_EDGE}
        noRoom={TOO_MANY_FILES}
        onChosen={(chosen) => onChange((current) => [...current, ...chosen])}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  files: { paddingRight: space.xs, marginBottom: space.xs },
  thumbnail: { width: 40, height: 40, borderRadius: corner.control },
});

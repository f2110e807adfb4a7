import type { HealthRecord } from '@pet-clinic/contracts/records';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordActions } from './record-actions';
import { PdfView } from '@/components/files/pdf-view';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { ScrollBody } from '@/components/foundation/scroll-body';
import { RecordBadges } from '@/components/records/record-badges';
import { typeAndDateText } from '@/components/records/record-facts';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { FailureNotice } from '@/components/ui/failure-notice';
import { useShareFile, useStoredFile } from '@/services/downloads';

// Gestures and animation are heavy, and no other screen needs them.
const ZoomableImage = lazy(async () => ({
  default: (await import('@/components/files/zoomable-image')).ZoomableImage,
}));

export function RecordViewer({ record }: { record: HealthRecord }): ReactElement {
  const { t } = useTranslation();
  const { files, source } = record;
  const [chosenKey, setChosenKey] = useState<string>();
  const stored = files.find(({ key }) => key === chosenKey) ?? files[0];
  const query = useStoredFile(stored ?? null);
  const share = useShareFile();
  const file = query.data;
  const title = stored && files.length > 1 ? `${record.title} ${files.indexOf(stored) + 1}` : record.title;

  function content(): ReactElement {
    if (!stored)
      return (
        <Placeholder
          icon="document"
          tint="neutral"
          title={t('records.viewer.noFiles.title')}
          message={t(`records.viewer.noFiles.${source}`)}
        />
      );
    if (!file)
      return (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      );
    if (file.contentType === 'application/pdf') return <PdfView key={stored.key} file={file} label={title} />;
    return (
      <Suspense>
        <ZoomableImage key={stored.key} uri={file.uri} label={title} />
      </Suspense>
    );
  }

  return (
    <Screen
      title={record.title}
      subtitle={typeAndDateText(record)}
      scroll={false}
      actions={source === 'user' && <RecordActions record={record} />}
      pinned={
        <>
          <RecordBadges record={record} />
          {files.length > 1 && (
            <ChipRow>
              {files.map(({ key, contentType }, index) => (
                <Chip
                  key={key}
                  icon={contentType === 'application/pdf' ? 'pdf' : 'image'}
                  label={t('records.files.numbered', { number: index + 1 })}
                  selected={key === stored?.key}
                  onPress={() => setChosenKey(key)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      footer={
        stored && (
          <>
            <FailureNotice error={share.error} />
            <Button
              icon="share"
              label={t('records.viewer.share')}
              busy={share.isPending}
              disabled={!file}
              onPress={() => file && share.mutate({ file, title })}
            />
          </>
        )
      }
    >
      {content()}
    </Screen>
  );
}

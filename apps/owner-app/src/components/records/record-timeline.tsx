import type { RecordType } from '@pet-clinic/contracts/records';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueuedUploadCard } from './queued-upload-card';
import { RecordCard } from './record-card';
import { RECORD_ICONS } from './record-facts';
import { PagedList } from '@/components/foundation/paged-list';
import type { PlaceholderProps } from '@/components/foundation/placeholder';
import { useOnline } from '@/hooks/use-online';
import { recordListQuery } from '@/services/records';
import { useQueuedUploads } from '@/services/upload-queue';

interface Props {
  petId: string;
  type?: RecordType;
  header?: ReactElement;
}

/** Opens with the account's whole queue, so that an upload for a pet since deleted is seen too. */
export function RecordTimeline({ petId, type, header }: Props): ReactElement {
  const { t } = useTranslation();
  const uploads = useQueuedUploads();
  const isOnline = useOnline();
  const whole = useInfiniteQuery(recordListQuery(petId));
  const asksServer = isOnline && whole.hasNextPage;
  const query = useInfiniteQuery(recordListQuery(petId, asksServer ? type : undefined));
  const emptyAs = type === undefined ? 'all' : type === 'vaccination' ? 'vaccination' : 'filtered';
  const empty: PlaceholderProps = {
    icon: type ? RECORD_ICONS[type] : 'records',
    title: t(`records.empty.${emptyAs}.title`),
    message: t(`records.empty.${emptyAs}.message`),
  };

  return (
    <PagedList
      query={query}
      filter={type && ((record) => record.type === type)}
      renderItem={(record) => <RecordCard record={record} />}
      header={
        uploads.length > 0 ? (
          <>
            {header}
            {uploads.map((upload) => (
              <QueuedUploadCard key={upload.id} upload={upload} />
            ))}
          </>
        ) : (
          header
        )
      }
      empty={uploads.some((upload) => upload.petId === petId) ? undefined : empty}
    />
  );
}

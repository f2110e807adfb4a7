import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordForm } from './record-form';
import { WithRecord } from './with-record';
import { useChangeRecord } from '@/services/records';

export function EditRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const save = useChangeRecord(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithRecord>
      {(record) =>
        record.source === 'clinic' ? (
          <Redirect href={`/records/${record.id}`} />
        ) : (
          <RecordForm title={t('records.edit')} initial={record} save={save} needsNetwork />
        )
      }
    </WithRecord>
  );
}

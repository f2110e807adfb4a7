import { indiaDate } from '@pet-clinic/contracts/india-time';
import { RECORD_TYPES } from '@pet-clinic/contracts/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordForm } from './record-form';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { WithPet } from '@/screens/pets/with-pet';
import { useQueueRecord } from '@/services/upload-queue';

export function NewRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ petId: string; type?: string }>();
  const save = useQueueRecord(params.petId);
  const isOnline = useOnline();
  const date = indiaDate(useNow());
  const type = RECORD_TYPES.find((known) => known === params.type) ?? 'prescription';
  return (
    <WithPet id={params.petId}>
      {(pet) => (
        <RecordForm
          title={t('records.upload')}
          subtitle={t('records.form.forPet', { name: pet.name })}
          initial={{ type, title: '', date, vaccineName: null, nextDueDate: null, files: [] }}
          save={save}
        >
          {!isOnline && <Notice icon="cloudUpload" message={t('records.form.willQueue')} />}
        </RecordForm>
      )}
    </WithPet>
  );
}

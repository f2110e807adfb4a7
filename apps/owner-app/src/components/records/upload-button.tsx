import type { RecordType } from '@pet-clinic/contracts/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** Works offline too: the record then waits in the queue. */
export function UploadButton({ petId, type }: { petId: string; type?: RecordType }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon="upload"
      label={t('records.upload')}
      onPress={() => router.push({ pathname: '/records/new', params: { petId, ...(type && { type }) } })}
    />
  );
}

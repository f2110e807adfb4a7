import type { HealthRecord } from '@pet-clinic/contracts/records';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/foundation/dialog';
import { leaveScreen } from '@/components/foundation/title-bar';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteRecord } from '@/services/records';

/** Edit and Delete, for a record of the owner's own. */
export function RecordActions({ record }: { record: HealthRecord }): ReactElement {
  const { t } = useTranslation();
  const remove = useDeleteRecord(record.id);
  const [isAsking, setAsking] = useState(false);

  function stopAsking(): void {
    setAsking(false);
    remove.reset();
  }

  return (
    <>
      <IconButton
        icon="edit"
        label={t('records.edit')}
        needsNetwork
        onPress={() => router.push(`/records/${record.id}/edit`)}
      />
      <IconButton
        icon="delete"
        label={t('records.remove.action')}
        needsNetwork
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={t('records.remove.title')}
        message={t('records.remove.message', { title: record.title })}
        confirmLabel={t('common.delete')}
        destructive
        needsNetwork
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(undefined, { onSuccess: leaveScreen })}
        onCancel={stopAsking}
      />
    </>
  );
}

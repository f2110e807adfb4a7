import type { HealthRecord } from '@pet-clinic/contracts/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/foundation/dialog';
import { leaveScreen } from '@/components/foundation/title-bar';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useDeleteRecord } from '@/services/records';

/** Edit and Delete, for a record of the owner's own. */
export function RecordActions({ record }: { record: HealthRecord }): ReactElement {
  const { t } = useTranslation();
  const { ask, dialog } = useConfirmation(useDeleteRecord(record.id), leaveScreen);

  return (
    <>
      <IconButton
        icon="edit"
        label={t('records.edit')}
        needsNetwork
        onPress={() => router.push(`/records/${record.id}/edit`)}
      />
      <IconButton icon="delete" label={t('records.remove.action')} needsNetwork onPress={ask} />
      <Dialog
        {...dialog}
        title={t('records.remove.title')}
        message={t('records.remove.message', { title: record.title })}
        confirmLabel={t('common.delete')}
      />
    </>
  );
}

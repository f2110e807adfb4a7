import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushAccessNotice } from './push-access-notice';
import { Card } from '@/components/ui/card';
import { FailureNotice } from '@/components/ui/failure-notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { useOnline } from '@/hooks/use-online';
import { askForPushAccess } from '@/services/push';
import { useDeleteReminder, useReminderList, useRemindOfVisit } from '@/services/reminders';

export function VisitReminderSwitch({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const reminder = useReminderList().data?.find((each) => each.visitId === visitId);
  const add = useRemindOfVisit();
  const remove = useDeleteReminder(reminder?.id ?? '');

  function toggle(): void {
    add.reset();
    remove.reset();
    if (reminder) remove.mutate();
    else add.mutate(visitId, { onSuccess: askForPushAccess });
  }

  return (
    <>
      <Card rows>
        <SwitchRow
          icon="reminder"
          label={t('reminders.visit.label')}
          hint={t('reminders.visit.hint')}
          value={add.isPending || (reminder !== undefined && !remove.isPending)}
          disabled={!isOnline || add.isPending || remove.isPending}
          onChange={toggle}
        />
      </Card>
      <FailureNotice error={add.error ?? remove.error} />
      {reminder && <PushAccessNotice when={['blocked']} />}
    </>
  );
}

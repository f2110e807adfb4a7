import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderForm } from './reminder-form';
import { Dialog } from '@/components/foundation/dialog';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { leaveScreen } from '@/components/foundation/title-bar';
import { ReminderCard } from '@/components/reminders/reminder-card';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { usePet } from '@/services/pets';
import { useChangeReminder, useDeleteReminder, useReminderList } from '@/services/reminders';

/** Where a tap on a reminder, or on its notification, leads. */
export function ReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useReminderList();
  const reminder = list.data?.find((each) => each.id === id);
  const pet = usePet(reminder?.petId).data;
  const save = useChangeReminder(id);
  const { ask, dialog } = useConfirmation(useDeleteReminder(id), leaveScreen);

  if (!reminder)
    return (
      <Screen title={t('reminders.title')}>
        {list.data && !list.isFetching ? (
          <Placeholder
            icon="reminderOff"
            title={t('reminders.missing.title')}
            message={t('reminders.missing.message')}
          />
        ) : (
          <QueryFallback query={list} />
        )}
      </Screen>
    );
  return (
    <ReminderForm
      title={t('reminders.title')}
      petName={pet?.name}
      reminder={reminder}
      save={save}
      isDiscarding={dialog.visible}
      header={<ReminderCard reminder={reminder} opens={false} />}
    >
      {reminder.visitId && (
        <Button
          variant="outline"
          icon="calendar"
          label={t('reminders.openVisit')}
          onPress={() => router.push(`/appointments/${reminder.visitId}`)}
        />
      )}
      <Button
        variant="dangerOutline"
        icon="delete"
        label={t('reminders.remove.action')}
        needsNetwork
        onPress={ask}
      />
      <Dialog
        {...dialog}
        title={t('reminders.remove.title')}
        message={t('reminders.remove.message', { title: reminder.title })}
        confirmLabel={t('common.delete')}
      />
    </ReminderForm>
  );
}

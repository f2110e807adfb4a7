import type { Pet } from '@pet-clinic/contracts/pets';
import { isDue } from '@pet-clinic/contracts/reminders';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PushAccessNotice } from '@/components/reminders/push-access-notice';
import { ReminderCard } from '@/components/reminders/reminder-card';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { SectionTitle } from '@/components/ui/section-title';
import { useNow } from '@/hooks/use-now';
import { useReminderList } from '@/services/reminders';

const SHOWN_AT_FIRST = 3;

export function DueReminders({ pets }: { pets: Pet[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { data, error, refetch } = useReminderList();
  const [showsAll, setShowsAll] = useState(false);

  const names = new Map(pets.map(({ id, name }) => [id, name]));
  const open = (data ?? []).filter(({ done, petId }) => !done && names.has(petId));
  const due = open.filter((reminder) => isDue(reminder, now));
  const shown = showsAll ? due : due.slice(0, SHOWN_AT_FIRST);
  const hasFailed = !data && error !== null && pets.length > 0;

  return (
    <>
      {(due.length > 0 || hasFailed) && <SectionTitle title={t('reminders.dueTitle')} />}
      {hasFailed && <FailureNotice error={error} onRetry={refetch} />}
      {shown.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} petName={names.get(reminder.petId)} />
      ))}
      {shown.length < due.length && (
        <Button
          variant="plain"
          label={t('home.moreDue', { count: due.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {open.length > 0 && <PushAccessNotice when={['askable']} />}
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PushAccessNotice } from './push-access-notice';
import { ReminderCard } from './reminder-card';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/section-title';
import { space } from '@/design/tokens';
import { useReminderList } from '@/services/reminders';

export function PetReminders({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReminderList();
  if (!query.data) return <QueryFallback query={query} />;

  const reminders = query.data.filter((reminder) => reminder.petId === petId);
  const open = reminders.filter(({ done }) => !done);
  const finished = reminders.filter(({ done }) => done).reverse();
  const add = {
    label: t('reminders.add'),
    needsNetwork: true,
    onPress: () => router.push({ pathname: '/reminders/new', params: { petId } }),
  };

  if (reminders.length === 0)
    return (
      <Placeholder
        icon="reminder"
        title={t('reminders.empty.title')}
        message={t('reminders.empty.message')}
        action={add}
      />
    );
  return (
    <View style={styles.list}>
      <Button variant="tonal" icon="add" {...add} />
      {open.length > 0 && <PushAccessNotice when={['askable', 'blocked']} />}
      {open.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      {finished.length > 0 && <SectionTitle title={t('reminders.recentlyDone')} />}
      {finished.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });

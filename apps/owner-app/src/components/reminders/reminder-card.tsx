import { isDue, type Reminder } from '@pet-clinic/contracts/reminders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REMINDER_KINDS, reminderDetails, urgencyOf } from './reminder-facts';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH, space } from '@/design/tokens';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useChangeReminder } from '@/services/reminders';

interface Props {
  reminder: Reminder;
  /** Where reminders of several pets are mixed. */
  petName?: string;
  /** False on the reminder's own screen. */
  opens?: boolean;
}

export function ReminderCard({ reminder, petName, opens = true }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useOnline();
  const change = useChangeReminder(reminder.id);
  const { icon, tint, category } = REMINDER_KINDS[reminder.type];
  const title = petName
    ? t('reminders.titleWithPet', { pet: petName, title: reminder.title })
    : reminder.title;
  const done = change.isPending ? change.variables.done : reminder.done;

  return (
    <Card rows>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ListRow
            icon={icon}
            tint={reminder.done ? 'neutral' : tint}
            title={title}
            subtitle={reminderDetails(reminder)}
            trailing={false}
            onPress={opens ? () => router.push(`/reminders/${reminder.id}`) : undefined}
          />
        </View>
        <Touchable
          role="checkbox"
          label={t('reminders.markDone', { title })}
          aria-checked={done}
          disabled={!isOnline || change.isPending}
          onPress={() => change.mutate({ done: !reminder.done })}
          style={styles.tick}
        >
          <Icon name={done ? 'checkCircle' : 'circle'} size={28} color={done ? 'success' : 'fieldOutline'} />
        </Touchable>
      </View>
      {isDue(reminder, now) && (
        <View style={[styles.row, styles.foot]}>
          <View>
            <Badge {...urgencyOf(reminder, now)} />
          </View>
          {category && !reminder.visitId && (
            <Button
              compact
              variant="tonal"
              icon="calendar"
              label={t('reminders.book')}
              accessibilityLabel={t('reminders.bookFor', { title })}
              needsNetwork
              onPress={() => router.push({ pathname: '/book', params: { category, petId: reminder.petId } })}
            />
          )}
        </View>
      )}
      {change.error && (
        <View style={styles.failure}>
          <FailureNotice error={change.error} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  tick: { width: MIN_TOUCH, alignItems: 'center', justifyContent: 'center', marginRight: -space.sm },
  foot: { flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm, paddingBottom: space.sm },
  failure: { paddingBottom: space.sm },
});

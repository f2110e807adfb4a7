import type { NotificationSettings } from '@pet-clinic/contracts/identity';
import { REMINDER_CLOCK, REMINDER_TYPES } from '@pet-clinic/contracts/reminders';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { PushAccessNotice } from '@/components/reminders/push-access-notice';
import { REMINDER_KINDS } from '@/components/reminders/reminder-facts';
import { Card } from '@/components/ui/card';
import { FailureNotice } from '@/components/ui/failure-notice';
import { SectionTitle } from '@/components/ui/section-title';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { clockText, withZone } from '@/i18n/time-text';
import { useOwner, useUpdateOwner } from '@/services/profile';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const owner = useOwner();
  const update = useUpdateOwner();
  const saving = update.isPending ? update.variables.notifications : undefined;

  function switchFor(
    saved: NotificationSettings,
    name: keyof NotificationSettings,
  ): ComponentProps<typeof SwitchRow> {
    return {
      label: t(`reminders.settings.${name}`),
      value: saving?.[name] ?? saved[name],
      // One at a time, since each answer carries every setting.
      disabled: !isOnline || update.isPending,
      onChange: (isOn) => update.mutate({ notifications: { [name]: isOn } }),
    };
  }

  return (
    <Screen title={t('reminders.settings.title')}>
      <PushAccessNotice when={['askable', 'blocked', 'unavailable']} />
      <FailureNotice error={update.error} />
      <QueryView query={owner}>
        {({ notifications }) => (
          <>
            <SectionTitle title={t('reminders.settings.kinds')} />
            <Card rows>
              {REMINDER_TYPES.map((type) => (
                <SwitchRow key={type} icon={REMINDER_KINDS[type].icon} {...switchFor(notifications, type)} />
              ))}
            </Card>
            <SectionTitle title={t('reminders.settings.timing')} />
            <Card rows>
              <SwitchRow icon="clock" {...switchFor(notifications, 'earlyNotice')} />
            </Card>
            <Text variant="small" color="muted">
              {t('reminders.settings.timingHint', {
                time: withZone(clockText(REMINDER_CLOCK, { short: true })),
              })}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

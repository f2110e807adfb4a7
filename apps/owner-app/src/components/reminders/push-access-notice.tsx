import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/foundation/permission-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { PushAccess } from '@/device/push-types';
import { askForPushAccess, usePushAccess } from '@/services/push';

/** Says why notifications will not arrive, for the causes that are worth the room on this screen. */
export function PushAccessNotice({ when }: { when: Exclude<PushAccess, 'granted'>[] }): ReactElement | null {
  const { t } = useTranslation();
  const access = usePushAccess().data;
  if (!when.some((cause) => cause === access)) return null;
  if (access === 'unavailable') return <Notice icon="reminder" message={t('reminders.access.unavailable')} />;
  if (access === 'blocked')
    return (
      <PermissionNotice
        icon="reminderOff"
        title={t('reminders.access.blockedTitle')}
        message={t('reminders.access.blockedMessage')}
      />
    );
  return (
    <Notice icon="reminder" title={t('reminders.access.askTitle')} message={t('reminders.access.askMessage')}>
      <Button compact label={t('reminders.access.ask')} onPress={askForPushAccess} />
    </Notice>
  );
}

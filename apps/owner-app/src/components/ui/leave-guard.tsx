import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/foundation/dialog';

/** Asks before a screen with unsaved input is left. Pass `isDirty && !save.isPending && !save.isSuccess`. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setBlocked(data.action));

  // A save that ends before the screen has drawn again tries to leave while the guard is still up.
  useEffect(() => {
    if (blocked && !when) navigation.dispatch(blocked);
  }, [blocked, when, navigation]);

  function leave(): void {
    setBlocked(undefined);
    if (blocked) navigation.dispatch(blocked);
  }

  return (
    <Dialog
      visible={when && blocked !== undefined}
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.discard')}
      cancelLabel={t('common.leave.stay')}
      destructive
      onConfirm={leave}
      onCancel={() => setBlocked(undefined)}
    />
  );
}

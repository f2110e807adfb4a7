import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { signOut } from '@/services/session';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.account')}>
      <Button variant="outline" icon="signOut" label={t('common.signOut')} onPress={signOut} />
    </Screen>
  );
}

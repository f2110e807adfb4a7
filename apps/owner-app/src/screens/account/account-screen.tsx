import { spacedMobile } from '@pet-clinic/contracts/phone';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useOwner } from '@/services/profile';
import { signOut } from '@/services/session';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useOwner();
  const leaving = useMutation({ mutationFn: signOut, networkMode: 'always' });
  return (
    <Screen isTab title={t('common.tabs.account')}>
      <QueryView query={owner} skeletonRows={2}>
        {({ name, city, phone }) => (
          <Card rows>
            <ListRow icon="account" title={name ?? ''} subtitle={city ?? undefined} />
            <ListRow icon="phone" title={spacedMobile(phone)} subtitle={t('account.phoneHint')} />
          </Card>
        )}
      </QueryView>
      <Button
        variant="tonal"
        icon="edit"
        label={t('account.edit')}
        needsNetwork
        onPress={() => router.push('/profile')}
      />
      <Button
        variant="outline"
        icon="signOut"
        label={t('common.signOut')}
        busy={leaving.isPending}
        onPress={() => leaving.mutate()}
      />
    </Screen>
  );
}

import { spacedMobile } from '@pet-clinic/contracts/phone';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from './delete-account-button';
import { MembershipRow } from './membership-row';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useOwner } from '@/services/profile';
import { signOut } from '@/services/session';

const SECTIONS = [
  ['orders', 'package'],
  ['invoices', 'invoice'],
  ['addresses', 'address'],
  ['notifications', 'reminder'],
] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useOwner();
  const leaving = useMutation({ mutationFn: signOut });
  return (
    <Screen isTab title={t('common.tabs.account')}>
      <QueryView query={owner} skeletonRows={1}>
        {({ name, city, phone }) => (
          <Card rows>
            <ListRow
              icon="account"
              title={name ?? ''}
              subtitle={t('account.contact', { phone: spacedMobile(phone), city: city ?? '' })}
              trailing={
                <IconButton
                  icon="edit"
                  color="primary"
                  label={t('account.edit')}
                  onPress={() => router.push('/profile')}
                />
              }
            />
          </Card>
        )}
      </QueryView>
      <Card rows>
        <MembershipRow />
        {SECTIONS.map(([section, icon]) => (
          <ListRow
            key={section}
            icon={icon}
            title={t(`account.${section}`)}
            onPress={() => router.push(`/${section}`)}
          />
        ))}
      </Card>
      <Button
        variant="outline"
        icon="signOut"
        label={t('common.signOut')}
        busy={leaving.isPending}
        onPress={() => leaving.mutate()}
      />
      <DeleteAccountButton />
    </Screen>
  );
}

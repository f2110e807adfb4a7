import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { addressText } from '@/components/orders/address-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useAddressList } from '@/services/addresses';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useAddressList();
  return (
    <Screen
      title={t('addresses.title')}
      onRefresh={list.refetch}
      footer={
        <Button
          icon="add"
          label={t('addresses.add')}
          needsNetwork
          onPress={() => router.push('/addresses/new')}
        />
      }
    >
      <QueryView
        query={list}
        empty={{ icon: 'address', title: t('addresses.empty.title'), message: t('addresses.empty.message') }}
      >
        {(addresses) => (
          <Card rows>
            {addresses.map((address) => (
              <ListRow
                key={address.id}
                icon="address"
                title={address.label}
                subtitle={addressText(address)}
                onPress={() => router.push(`/addresses/${address.id}`)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/foundation/query-view';
import { Sheet } from '@/components/foundation/sheet';
import { addressText } from '@/components/orders/address-text';
import { PromiseRow } from '@/components/orders/promise-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { changeCart } from '@/context/cart';
import { useDestination } from '@/hooks/use-destination';
import { useAddressList } from '@/services/addresses';

export function DeliveryCard({ promisedBy }: { promisedBy?: string }): ReactElement {
  const { t } = useTranslation();
  const { address, unservedPlace } = useDestination();
  const [isChoosing, setChoosing] = useState(false);
  const list = useAddressList();

  function choose(addressId: string): void {
    changeCart({ addressId });
    setChoosing(false);
  }

  function addAnother(): void {
    setChoosing(false);
    router.push('/addresses/new?for=cart');
  }

  return (
    <QueryView query={list} skeletonRows={1}>
      {(addresses) => (
        <Card>
          <SectionTitle
            title={t('cart.deliverTo')}
            action={
              address && {
                label: t('common.change'),
                accessibilityLabel: t('cart.changeAddress'),
                onPress: () => setChoosing(true),
              }
            }
          />
          {address ? (
            <View>
              <ListRow icon="address" title={address.label} subtitle={addressText(address)} />
              {promisedBy && !unservedPlace ? <PromiseRow promisedBy={promisedBy} isEstimate /> : null}
            </View>
          ) : (
            <Text variant="small" color="muted">
              {t('cart.noAddress')}
            </Text>
          )}
          <Sheet
            visible={isChoosing}
            title={t('cart.deliverTo')}
            onClose={() => setChoosing(false)}
            footer={
              <Button
                variant="tonal"
                icon="add"
                label={t('addresses.add')}
                needsNetwork
                onPress={addAnother}
              />
            }
          >
            <View role="radiogroup" aria-label={t('cart.deliverTo')}>
              {addresses.map((option) => (
                <OptionRow
                  key={option.id}
                  icon="address"
                  title={option.label}
                  subtitle={addressText(option)}
                  selected={option.id === address?.id}
                  onPress={() => choose(option.id)}
                />
              ))}
            </View>
          </Sheet>
        </Card>
      )}
    </QueryView>
  );
}

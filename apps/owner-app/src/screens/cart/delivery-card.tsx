import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressSheet } from '@/components/cart/address-sheet';
import { QueryView } from '@/components/foundation/query-view';
import { addressText } from '@/components/orders/address-text';
import { PromiseRow } from '@/components/orders/promise-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useDestination } from '@/hooks/use-destination';
import { useAddressList } from '@/services/addresses';

export function DeliveryCard({ promisedBy }: { promisedBy?: string }): ReactElement {
  const { t } = useTranslation();
  const { address, unservedPlace } = useDestination();
  const [isChoosing, setChoosing] = useState(false);
  const list = useAddressList();

  return (
    <QueryView query={list} skeletonRows={1}>
      {() => (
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
          <AddressSheet visible={isChoosing} onClose={() => setChoosing(false)} />
        </Card>
      )}
    </QueryView>
  );
}

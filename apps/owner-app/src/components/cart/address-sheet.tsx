import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/foundation/sheet';
import { addressText } from '@/components/orders/address-text';
import { Button } from '@/components/ui/button';
import { OptionRow } from '@/components/ui/option-row';
import { changeCart } from '@/context/cart';
import { useDestination } from '@/hooks/use-destination';
import { useAddressList } from '@/services/addresses';

/** Opens the address form. What it saves becomes the cart's address. */
export const addCartAddress = (): void => router.push('/addresses/new?for=cart');

/** Chooses where the cart is delivered. */
export function AddressSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = useDestination().address;
  const addresses = useAddressList().data ?? [];

  function choose(addressId: string): void {
    changeCart({ addressId });
    onClose();
  }

  function addAnother(): void {
    onClose();
    addCartAddress();
  }

  return (
    <Sheet
      visible={visible}
      title={t('cart.deliverTo')}
      onClose={onClose}
      footer={
        <Button variant="tonal" icon="add" label={t('addresses.add')} needsNetwork onPress={addAnother} />
      }
    >
      <View role="radiogroup" aria-label={t('cart.deliverTo')}>
        {addresses.map((address) => (
          <OptionRow
            key={address.id}
            icon="address"
            title={address.label}
            subtitle={addressText(address)}
            selected={address.id === chosen?.id}
            onPress={() => choose(address.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

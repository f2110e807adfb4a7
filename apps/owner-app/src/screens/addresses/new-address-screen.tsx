import type { Address } from '@pet-clinic/contracts/delivery';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddressForm } from './address-form';
import { leaveScreen } from '@/components/foundation/title-bar';
import { changeCart } from '@/context/cart';

export function NewAddressScreen(): ReactElement {
  const isForCart = useLocalSearchParams<{ for?: string }>().for === 'cart';

  function finish({ id }: Address): void {
    if (isForCart) changeCart({ addressId: id });
    leaveScreen();
  }

  return <AddressForm onSaved={finish} />;
}

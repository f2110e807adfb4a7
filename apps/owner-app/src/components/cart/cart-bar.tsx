import { MAX_ORDER_LINES } from '@pet-clinic/contracts/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { isCartFull, useCartSize, useSavedCart } from '@/context/cart';

/** The footer of a shop screen, while the cart holds something. */
export function CartBar(): ReactElement {
  const { t } = useTranslation();
  const count = useCartSize();
  const isFull = isCartFull(useSavedCart().lines);
  return (
    <>
      <Button icon="cart" label={t('cart.view', { count })} onPress={() => router.push('/cart')} />
      {isFull && (
        <Text variant="small" color="muted" centered>
          {t('cart.limit', { count: MAX_ORDER_LINES })}
        </Text>
      )}
    </>
  );
}

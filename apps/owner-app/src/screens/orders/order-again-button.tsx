import { MAX_ORDER_LINES, type Order } from '@pet-clinic/contracts/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { putInCart, qtyOf, useSavedCart } from '@/context/cart';

/** Making an order empties the cart, so this is the way back to it when the order falls through. */
export function OrderAgainButton({ order, disabled }: { order: Order; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { lines } = useSavedCart();
  const fits = new Set([...lines, ...order.lines].map((line) => line.sku)).size <= MAX_ORDER_LINES;

  function refill(): void {
    putInCart(
      ...order.lines.map(({ sku, name, qty }) => ({ sku, name, qty: Math.max(qty, qtyOf(lines, sku)) })),
    );
    router.push('/cart');
  }

  return (
    <Button
      variant="tonal"
      icon="cart"
      label={fits ? t('orders.again') : t('cart.limit', { count: MAX_ORDER_LINES })}
      disabled={disabled || !fits}
      onPress={refill}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useCartSize } from '@/context/cart';

/** For a screen's footer. Give `footer={useCartSize() > 0 && <CartBar />}`, so that an empty cart leaves no bar. */
export function CartBar(): ReactElement | null {
  const { t } = useTranslation();
  const count = useCartSize();
  if (count === 0) return null;
  return <Button icon="cart" label={t('cart.view', { count })} onPress={() => router.push('/cart')} />;
}

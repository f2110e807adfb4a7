import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { changeCart, useSavedCart } from '@/context/cart';

export function StockCuts(): ReactElement | null {
  const { t } = useTranslation();
  const { cuts } = useSavedCart();
  if (cuts.length === 0) return null;
  const sentences = cuts.map(({ name, qty }) =>
    qty > 0 ? t('cart.cuts.reduced', { name, count: qty }) : t('cart.cuts.removed', { name }),
  );
  return (
    <Notice tint="warning" role="alert" title={t('cart.cuts.title')} message={sentences.join('\n')}>
      <Button
        compact
        variant="outline"
        label={t('cart.cuts.dismiss')}
        onPress={() => changeCart({ cuts: [] })}
      />
    </Notice>
  );
}

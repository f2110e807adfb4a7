import type { OrderTotals } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceBreakdown } from '@/components/ui/price-breakdown';

export function OrderBill({
  totals,
  totalLabel,
}: {
  totals: OrderTotals;
  totalLabel?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { subtotalPaise, discountPaise, deliveryPaise, totalPaise } = totals;
  return (
    <PriceBreakdown
      lines={[
        { label: t('orders.bill.subtotal'), paise: subtotalPaise },
        ...(discountPaise > 0 ? [{ label: t('orders.bill.savings'), paise: -discountPaise }] : []),
        {
          label: t('orders.bill.delivery'),
          paise: deliveryPaise,
          text: deliveryPaise === 0 ? t('common.free') : undefined,
        },
      ]}
      totalPaise={totalPaise}
      totalLabel={totalLabel}
    />
  );
}

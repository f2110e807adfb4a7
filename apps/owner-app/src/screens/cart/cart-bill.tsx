import { FREE_DELIVERY_FROM_PAISE } from '@pet-clinic/contracts/delivery';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { ShopQuote } from '@pet-clinic/contracts/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/foundation/skeleton';
import { OrderBill } from '@/components/orders/order-bill';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { DISABLED_OPACITY } from '@/design/tokens';
import { useOnline } from '@/hooks/use-online';

/** A failed quote is shown beside the checkout button instead, where it is always in view. */
export function CartBill({ quote }: { quote: UseQueryResult<ShopQuote> }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { data: totals, isPlaceholderData: isOutdated } = quote;

  if (!isOnline && (!totals || isOutdated))
    return <Notice tint="neutral" icon="offline" message={t('cart.offline')} />;
  if (!totals) return quote.isError ? null : <Skeleton rows={1} />;
  // The last totals keep their place while new ones load, so that a stepper does not move under the thumb.
  return (
    <Card style={isOutdated && styles.outdated}>
      <OrderBill totals={totals} />
      {totals.deliveryPaise > 0 && (
        <Text variant="small" color="muted">
          {t('cart.toFreeDelivery', { amount: rupeeText(FREE_DELIVERY_FROM_PAISE - totals.subtotalPaise) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: DISABLED_OPACITY } });

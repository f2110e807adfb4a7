import { FREE_DELIVERY_FROM_PAISE } from '@pet-clinic/contracts/delivery';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { NewOrder } from '@pet-clinic/contracts/orders';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CartLineRow } from './cart-line-row';
import { CheckoutButton } from './checkout-button';
import { DeliveryCard } from './delivery-card';
import { StockCuts } from './stock-cuts';
import { DeliveryBanner } from '@/components/cart/delivery-banner';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { OrderBill } from '@/components/orders/order-bill';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { useSavedCart } from '@/context/cart';
import { useCartQuote, type useSendOrder } from '@/services/checkout';

interface Props {
  sending: ReturnType<typeof useSendOrder>;
  onPay: (order: NewOrder) => void;
}

export function Checkout({ sending, onPay }: Props): ReactElement {
  const { t } = useTranslation();
  const { lines } = useSavedCart();
  const quote = useCartQuote();
  return (
    <Screen
      title={t('cart.title')}
      pinned={<DeliveryBanner />}
      onRefresh={quote.refetch}
      footer={
        <CheckoutButton
          quote={quote.isPlaceholderData ? undefined : quote.data}
          sending={sending}
          onPay={onPay}
        />
      }
    >
      <StockCuts />
      <Card>
        {lines.map((entry, index) => (
          <Fragment key={entry.sku}>
            {index > 0 && <Divider />}
            <CartLineRow entry={entry} priced={quote.data?.lines.find(({ sku }) => sku === entry.sku)} />
          </Fragment>
        ))}
      </Card>
      <DeliveryCard promisedBy={quote.data?.promisedBy} />
      <QueryView query={quote} skeletonRows={1}>
        {(totals) => (
          <Card>
            <OrderBill totals={totals} />
            {totals.deliveryPaise > 0 && (
              <Text variant="small" color="muted">
                {t('cart.toFreeDelivery', {
                  amount: rupeeText(FREE_DELIVERY_FROM_PAISE - totals.subtotalPaise),
                })}
              </Text>
            )}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

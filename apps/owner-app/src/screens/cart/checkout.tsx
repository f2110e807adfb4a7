import type { NewOrder } from '@pet-clinic/contracts/orders';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CartBill } from './cart-bill';
import { CartLineRow } from './cart-line-row';
import { CheckoutButton } from './checkout-button';
import { DeliveryCard } from './delivery-card';
import { StockCuts } from './stock-cuts';
import { DeliveryBanner } from '@/components/cart/delivery-banner';
import { Screen } from '@/components/foundation/screen';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { useSavedCart } from '@/context/cart';
import { type OrderSending, useCartQuote } from '@/services/checkout';

interface Props {
  sending: OrderSending;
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
      footer={<CheckoutButton pricing={quote} sending={sending} onPay={onPay} />}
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
      <CartBill quote={quote} />
    </Screen>
  );
}

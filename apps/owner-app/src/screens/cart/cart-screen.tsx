import type { NewOrder } from '@pet-clinic/contracts/orders';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkout } from './checkout';
import { StockCuts } from './stock-cuts';
import { UnconfirmedOrder } from './unconfirmed-order';
import { Placeholder } from '@/components/foundation/placeholder';
import { Screen } from '@/components/foundation/screen';
import { useSavedCart } from '@/context/cart';
import { useSendOrder } from '@/services/checkout';
import { startPayment } from '@/services/payments';

export function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const { lines, sent } = useSavedCart();
  const sending = useSendOrder();
  const [isPaying, setPaying] = useState(false);

  /** Checking on a lost answer charges nothing, since it may come long after Pay was pressed. */
  function send(order: NewOrder, thenPay: boolean): void {
    setPaying(thenPay);
    sending.mutate(order, {
      onSuccess: ({ id, status }) => {
        if (thenPay && status === 'pending_payment') startPayment({ purpose: 'order', refId: id });
        router.replace(`/orders/${id}`);
      },
    });
  }

  if (sent && !(isPaying && sending.isPending)) {
    return <UnconfirmedOrder sending={sending} onCheck={() => send(sent.order, false)} />;
  }
  if (lines.length > 0) {
    return <Checkout sending={sending} onPay={(order) => send(order, true)} />;
  }
  return (
    <Screen title={t('cart.title')}>
      <StockCuts />
      {!sending.isPending && !sending.isSuccess && (
        <Placeholder
          icon="cart"
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          action={{ label: t('cart.browse'), onPress: () => router.dismissTo('/shop') }}
        />
      )}
    </Screen>
  );
}

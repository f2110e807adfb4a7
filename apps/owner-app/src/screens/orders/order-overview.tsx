import type { Order } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelOrderButton } from './cancel-order-button';
import { OrderAgainButton } from './order-again-button';
import { OrderBadge } from './order-badge';
import { OrderReceipt } from './order-receipt';
import { OrderSteps } from './order-steps';
import { Screen } from '@/components/foundation/screen';
import { addressText } from '@/components/orders/address-text';
import { PromiseRow } from '@/components/orders/promise-row';
import { PayButton } from '@/components/payments/pay-button';
import { PaymentPanel } from '@/components/payments/payment-panel';
import { RefundNotice } from '@/components/payments/refund-notice';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { usePayment } from '@/hooks/use-payment';
import { isOrderOpen } from '@/services/orders';

interface Props {
  order: Order;
  onRefresh: () => Promise<unknown>;
}

export function OrderOverview({ order, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, status, holdUntil, address, totalPaise } = order;
  const payment = usePayment({ purpose: 'order', refId: id }, order.paymentState);
  const isHeld = status === 'pending_payment';
  // A hold that has run out reads as cancelled, and can still be paid for.
  const isPayable = holdUntil !== null;

  return (
    <Screen
      title={t('orders.numbered', { reference: order.reference })}
      onRefresh={onRefresh}
      footer={
        (isPayable || !isOrderOpen(order)) && (
          <>
            {isPayable && <PayButton payment={payment} amountPaise={totalPaise} />}
            {!isOrderOpen(order) && <OrderAgainButton order={order} disabled={payment.isBusy} />}
          </>
        )
      }
    >
      <OrderBadge status={status} />
      {isPayable && <PaymentPanel payment={payment} holdUntil={isHeld ? holdUntil : null} />}
      {isPayable && !isHeld && !payment.refusal && (
        <Notice tint="neutral" icon="timer" message={t('orders.lapsed')} />
      )}
      {order.cancelledBy === 'clinic' && (
        <Notice tint="warning" title={t('orders.byShop')} message={order.cancelReason ?? undefined} />
      )}
      {payment.phase !== 'refunded' || !isPayable ? (
        <RefundNotice state={order.paymentState} amountPaise={totalPaise} />
      ) : null}
      <Card rows>
        {isOrderOpen(order) && <PromiseRow promisedBy={order.promisedBy} isEstimate={isHeld} />}
        {address && <ListRow icon="address" title={address.label} subtitle={addressText(address)} />}
      </Card>
      {!isHeld && <OrderSteps order={order} />}
      <OrderReceipt order={order} />
      <CancelOrderButton order={order} disabled={payment.isBusy} />
    </Screen>
  );
}

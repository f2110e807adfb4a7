import { rupeeText } from '@pet-clinic/contracts/money';
import type { Order } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/foundation/dialog';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useCancelOrder } from '@/services/orders';

export function CancelOrderButton({ order, disabled }: { order: Order; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { ask, dialog } = useConfirmation(useCancelOrder(order.id));

  // The dialog stays when a refusal shows that the order has moved on, so that the owner can read why.
  return (
    <>
      {order.canCancel && (
        <Button
          variant="dangerOutline"
          label={t('orders.cancel.action')}
          disabled={disabled}
          needsNetwork
          onPress={ask}
        />
      )}
      <Dialog
        {...dialog}
        title={t('orders.cancel.title')}
        message={
          order.paymentState === 'paid'
            ? t('orders.cancel.refund', { amount: rupeeText(order.totalPaise) })
            : t('orders.cancel.unpaid')
        }
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
      />
    </>
  );
}

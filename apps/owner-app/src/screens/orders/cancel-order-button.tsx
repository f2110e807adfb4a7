import { rupeeText } from '@pet-clinic/contracts/money';
import type { Order } from '@pet-clinic/contracts/orders';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/foundation/dialog';
import { Button } from '@/components/ui/button';
import { useCancelOrder } from '@/services/orders';

export function CancelOrderButton({ order, disabled }: { order: Order; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const cancel = useCancelOrder(order.id);
  const [isAsking, setAsking] = useState(false);

  function ask(): void {
    cancel.reset();
    setAsking(true);
  }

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
        visible={isAsking}
        title={t('orders.cancel.title')}
        message={
          order.paymentState === 'paid'
            ? t('orders.cancel.refund', { amount: rupeeText(order.totalPaise) })
            : t('orders.cancel.unpaid')
        }
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        destructive
        needsNetwork
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate(undefined, { onSuccess: () => setAsking(false) })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

import { rupeeText } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { PaymentFlow } from '@/hooks/use-payment';

interface Props {
  payment: PaymentFlow;
  amountPaise: number;
  /** In place of "Pay ₹900" before the first try. */
  label?: string;
  disabled?: boolean;
}

/** Pay, then Retry after a failure. Goes in a screen's footer, with a PaymentPanel in its body. */
export function PayButton({ payment, amountPaise, label, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = rupeeText(amountPaise);
  const text =
    payment.phase === 'failed' ? t('payments.retry', { amount }) : (label ?? t('payments.pay', { amount }));
  return (
    <Button
      label={payment.isBusy ? t('payments.paying') : text}
      busy={payment.isBusy}
      disabled={disabled || payment.phase === 'paid'}
      needsNetwork
      onPress={payment.pay}
    />
  );
}

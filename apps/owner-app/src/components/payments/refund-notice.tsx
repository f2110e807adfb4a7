import { rupeeText } from '@pet-clinic/contracts/money';
import type { PaymentState } from '@pet-clinic/contracts/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function RefundNotice({
  state,
  amountPaise,
}: {
  state: PaymentState;
  amountPaise: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (state !== 'refunded' && state !== 'refund_pending') return null;
  return (
    <Notice
      tint={state === 'refunded' ? 'success' : 'primary'}
      icon="refund"
      title={t(`visits.money.${state}`)}
      message={t(`visits.money.${state}Message`, { amount: rupeeText(amountPaise) })}
    />
  );
}

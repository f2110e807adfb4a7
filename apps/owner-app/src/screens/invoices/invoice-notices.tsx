import type { Invoice } from '@pet-clinic/contracts/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoicePayment } from './use-invoice-payment';
import { PaymentPanel } from '@/components/payments/payment-panel';
import { Notice } from '@/components/ui/notice';

interface Props {
  invoice: Invoice;
  payment: InvoicePayment;
}

/** What has happened to the invoice's money. */
export function InvoiceNotices({ invoice: { status, paymentState }, payment }: Props): ReactElement {
  const { t } = useTranslation();
  const isReturned = !payment.isBusy && (paymentState === 'refunded' || paymentState === 'refund_pending');
  const isPaying = status === 'unpaid' || payment.isBusy;
  const warning = (kind: 'returned' | 'changed'): ReactElement => (
    <Notice
      tint="warning"
      role="alert"
      title={t(`invoices.${kind}.title`)}
      message={t(`invoices.${kind}.message`)}
    />
  );
  return (
    <>
      {(status === 'void' || status === 'refunded') && <Notice message={t(`invoices.closed.${status}`)} />}
      {isReturned && warning('returned')}
      {isPaying && payment.hasTotalChanged && warning('changed')}
      {isPaying && payment.phase !== 'refunded' && <PaymentPanel payment={payment} />}
    </>
  );
}

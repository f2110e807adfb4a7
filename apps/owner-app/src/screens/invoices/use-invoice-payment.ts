import type { Invoice } from '@pet-clinic/contracts/invoices';

import { type PaymentFlow, usePayment } from '@/hooks/use-payment';
import { failedWith } from '@/services/api/failure';

export interface InvoicePayment extends PaymentFlow {
  /** The last press of Pay found another total than the one on screen, and charged nothing. */
  hasTotalChanged: boolean;
}

/** A clinic can correct an invoice while it is open, so Pay names the total that is on screen. */
export function useInvoicePayment({ id, totalPaise, paymentState }: Invoice): InvoicePayment {
  const payment = usePayment({ purpose: 'invoice', refId: id, expectedTotalPaise: totalPaise }, paymentState);
  const hasTotalChanged = failedWith(payment.refusal, 'total_changed');
  return { ...payment, hasTotalChanged, refusal: hasTotalChanged ? null : payment.refusal };
}

import type { Invoice } from '@pet-clinic/contracts/invoices';
import { useMutation } from '@tanstack/react-query';

import { type PaymentFlow, usePayment } from '@/hooks/use-payment';
import { reloadInvoice } from '@/services/invoices';

export interface InvoicePayment extends PaymentFlow {
  /** The last press of Pay found another total than the one on screen, and charged nothing. */
  hasTotalChanged: boolean;
}

/** A clinic can correct an invoice while it is open, so Pay first checks that the total still stands. */
export function useInvoicePayment({ id, totalPaise, paymentState }: Invoice): InvoicePayment {
  const payment = usePayment({ purpose: 'invoice', refId: id }, paymentState);
  const check = useMutation({
    mutationFn: async (shownPaise: number) => (await reloadInvoice(id)).totalPaise === shownPaise,
    onSuccess: (stands) => stands && payment.pay(),
  });
  return {
    ...payment,
    isBusy: payment.isBusy || check.isPending,
    refusal: check.error ?? payment.refusal,
    hasTotalChanged: check.data === false,
    pay: () => check.mutate(totalPaise),
  };
}

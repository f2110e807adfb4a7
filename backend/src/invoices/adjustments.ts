import type { InvoiceLine } from '@pet-clinic/contracts/invoices';

import type { Bill } from '../common/events';

const DELIVERY = 'Delivery';

export function adjustmentsOf({ discountPaise, deliveryPaise }: Bill): InvoiceLine[] {
  return [
    { desc: 'Member discount', qty: 1, amountPaise: -discountPaise },
    { desc: DELIVERY, qty: 1, amountPaise: deliveryPaise },
  ].filter((line) => line.amountPaise !== 0);
}

/** A discount or the delivery charge, which is printed under the subtotal. */
export const isAdjustment = ({ desc, amountPaise }: InvoiceLine): boolean =>
  amountPaise < 0 || desc === DELIVERY;

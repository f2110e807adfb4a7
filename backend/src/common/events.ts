import type { PaymentPurpose } from '@pet-clinic/contracts/payments';
import type { Pet } from '@pet-clinic/contracts/pets';
import type { Visit } from '@pet-clinic/contracts/visits';

/** What a payment buys. Its lines, less the discount, plus delivery, come to `totalPaise`. */
export interface Bill {
  lines: { desc: string; qty: number; amountPaise: number }[];
  discountPaise: number;
  deliveryPaise: number;
  totalPaise: number;
}

export interface PaidItem {
  userId: string;
  purpose: PaymentPurpose;
  refId: string;
}

/** What a vaccination record says. */
export interface Dose {
  recordId: string;
  vaccineName: string;
  date: string;
  nextDueDate: string | null;
}

/**
 * How a subject reaches the subjects that depend on it. Reactions run inside the transaction that caused
 * them, under the owner's lock, and one that throws a refusal undoes the whole change.
 */
export interface Events {
  petSaved: Pet;
  petDeleted: Pet;
  accountDeleted: { userId: string };
  /** A visit was rescheduled, cancelled, completed or missed. */
  visitChanged: Visit;
  /** One of a pet's vaccination records was added, changed or removed. `doses` holds all that remain. */
  dosesChanged: { userId: string; petId: string; doses: Dose[] };
  paymentSettled: PaidItem & { bill: Bill };
  paymentRefunded: PaidItem;
}

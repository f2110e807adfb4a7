import { rupeeText } from '@pet-clinic/contracts/money';

import { Refusal } from '../common/refusal';

/** An owner is never charged a total other than the one that they saw. */
export function requireExpectedTotal(totalPaise: number, expectedPaise = totalPaise): void {
  if (expectedPaise === totalPaise) return;
  const message = `Your total has changed to ${rupeeText(totalPaise)}. Check it before you pay.`;
  throw new Refusal(422, 'total_changed', message, { totalPaise });
}

import type { Visit } from '@pet-clinic/contracts/visits';

import { Refusal } from '../common/refusal';

export function requireChangeable({ canChange, status, clinicName, clinicPhone }: Visit): void {
  if (canChange) return;
  const message =
    status === 'confirmed'
      ? `A visit cannot be changed in the last 2 hours before it starts. Call ${clinicName} on ${clinicPhone}.`
      : 'This visit is over or cancelled, so it cannot be changed.';
  throw new Refusal(422, 'too_late', message, { clinicPhone });
}

import type { ServiceCategory } from '@pet-clinic/contracts/clinics';
import { epochMs, type Moment } from '@pet-clinic/contracts/india-time';
import type { Visit } from '@pet-clinic/contracts/visits';
import { router } from 'expo-router';

import type { Tint } from '@/design/tokens';
import { translator } from '@/i18n';
import { momentText } from '@/i18n/time-text';

export const CATEGORY_TINTS: Record<ServiceCategory, Tint> = {
  consultation: 'primary',
  vaccination: 'success',
  surgery: 'danger',
  diagnostics: 'neutral',
  grooming: 'warning',
};

export const isExpiredHold = (visit: Visit): boolean =>
  visit.cancelledBy === 'system' && visit.cancelReason === 'hold_expired';

/** A hold, or one that ran out and can still be paid for if its seats are free. */
export const awaitsPayment = (visit: Visit, now: Moment): boolean =>
  visit.status === 'pending_payment' || (isExpiredHold(visit) && epochMs(visit.start) > epochMs(now));

export const statusOf = (visit: Visit): Visit['status'] | 'expired' =>
  isExpiredHold(visit) ? 'expired' : visit.status;

export const visitTitle = (visit: Pick<Visit, 'serviceName' | 'petName'>): string =>
  translator.t('visits.forPet', { service: visit.serviceName, pet: visit.petName });

/** Everything that a visit's card shows, for a screen reader. */
export const visitLabel = (visit: Visit): string =>
  [
    visitTitle(visit),
    momentText(visit.start),
    visit.clinicName,
    translator.t(`visits.status.${statusOf(visit)}`),
  ].join(', ');

/** An unpaid hold opens straight on its payment. */
export function openVisit({ id, status }: Visit): void {
  router.push(status === 'pending_payment' ? `/appointments/${id}/confirmation` : `/appointments/${id}`);
}

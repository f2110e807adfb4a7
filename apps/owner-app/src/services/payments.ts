import type { Payment, PaymentTarget } from '@pet-clinic/contracts/payments';
import { type MutationState, useMutationState } from '@tanstack/react-query';

import { api } from './api/client';
import { RequestFailure } from './api/failure';
import { startLastingMutation } from './api/lasting-mutation';
import { queryClient } from './api/query-client';
import { isAccountQuery } from './api/saved-queries';
import { onSignOut } from '@/context/session';

export const PAYMENT_CHECK_MS = 2000;
const MAX_CHECKS = 60;

const attemptKey = ({ purpose, refId }: PaymentTarget): string[] => ['payment', purpose, refId];

onSignOut(() => queryClient.getMutationCache().clear());

/** Reloads whatever a payment can settle, and lets a reload that is under way finish. */
export const refreshPayables = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: isAccountQuery }, { cancelRefetch: false });

/**
 * Pays for an item. The attempt outlives the screen that starts it, so a checkout can call this and move
 * on to the item's own screen, where `usePayment` shows how it goes. A lost answer is asked for again
 * under the same idempotency key.
 */
export function startPayment(target: PaymentTarget): void {
  startLastingMutation({
    mutationKey: attemptKey(target),
    mutationFn: () => api.post<Payment>('/payments', target),
    retry: (checks, error) => checks < MAX_CHECKS && error instanceof RequestFailure && error.isUnanswered,
    retryDelay: PAYMENT_CHECK_MS,
    onSettled: refreshPayables,
  });
}

/** The latest attempt to pay for this item since the app was opened. */
export function usePaymentAttempt(target: PaymentTarget): MutationState<Payment> | undefined {
  return useMutationState<MutationState<Payment>>({ filters: { mutationKey: attemptKey(target) } }).at(-1);
}

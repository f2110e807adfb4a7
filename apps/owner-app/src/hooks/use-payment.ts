import type { Payment, PaymentState, PaymentTarget } from '@pet-clinic/contracts/payments';
import type { MutationState } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PAYMENT_CHECK_MS, refreshPayables, startPayment, usePaymentAttempt } from '@/services/payments';

export type PaymentPhase = 'idle' | 'paying' | 'checking' | 'failed' | 'refused' | 'refunded' | 'paid';

export interface PaymentFlow {
  phase: PaymentPhase;
  /** A charge may be under way, so nothing else should be done to the item. */
  isBusy: boolean;
  /** Why the server would not take the payment, such as `slot_filled` or `out_of_stock`. */
  refusal: Error | null;
  pay: () => void;
}

function phaseOf(attempt: MutationState<Payment> | undefined, known: PaymentState): PaymentPhase {
  if (known === 'paid' || attempt?.data?.status === 'success') return 'paid';
  if (attempt?.status === 'pending') return attempt.failureCount > 0 ? 'checking' : 'paying';
  if (known === 'checking') return 'checking';
  if (attempt?.error) return 'refused';
  if (attempt?.data?.status === 'refunded') return 'refunded';
  return known === 'failed' || attempt?.data?.status === 'failed' ? 'failed' : 'idle';
}

/** Paying for one item. `known` is the item's own `paymentState`, which survives closing the app. */
export function usePayment(target: PaymentTarget, known: PaymentState = 'none'): PaymentFlow {
  const attempt = usePaymentAttempt(target);
  const phase = phaseOf(attempt, known);

  useEffect(() => {
    if (phase !== 'checking') return;
    const timer = setInterval(refreshPayables, PAYMENT_CHECK_MS);
    return () => clearInterval(timer);
  }, [phase]);

  return {
    phase,
    isBusy: phase === 'paying' || phase === 'checking',
    refusal: phase === 'refused' ? (attempt?.error ?? null) : null,
    pay: () => startPayment(target),
  };
}

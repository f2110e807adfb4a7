import {
  type Membership,
  type PlanPurchase,
  RECEIPT_REFUSED,
  RECEIPT_USED,
} from '@pet-clinic/contracts/membership';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type MutationState, useMutationState } from '@tanstack/react-query';

import { api } from './api/client';
import { failedWith } from './api/failure';
import { startLastingMutation } from './api/lasting-mutation';
import { queryClient } from './api/query-client';
import { refreshAccountData } from './api/saved-queries';
import { currentCredentials } from '@/context/session';
import { billing } from '@/device/billing';

export type PurchaseState =
  | { step: 'idle' | 'busy' | 'failed' }
  | { step: 'joined'; term: Membership }
  /** Paid for, with no term yet. The receipt is kept while it is `unconfirmed`. */
  | { step: 'unconfirmed' | 'refused'; error: unknown };

const MUTATION_KEY = ['plan-purchase'];

// The owner has paid for this, so it outlives a sign-out.
const receiptKey = (accountId: string): string => `unredeemed-purchase:${accountId}`;

async function unredeemed(accountId: string): Promise<PlanPurchase | null> {
  return JSON.parse((await AsyncStorage.getItem(receiptKey(accountId))) ?? 'null') as PlanPurchase | null;
}

async function redeem(accountId: string, purchase: PlanPurchase): Promise<PurchaseState> {
  if (currentCredentials()?.accountId !== accountId) return { step: 'idle' };
  try {
    const term = await api.post<Membership>('/memberships', purchase);
    await AsyncStorage.removeItem(receiptKey(accountId));
    await refreshAccountData();
    return { step: 'joined', term };
  } catch (error) {
    if (!failedWith(error, RECEIPT_REFUSED, RECEIPT_USED, 'not_found')) return { step: 'unconfirmed', error };
    await AsyncStorage.removeItem(receiptKey(accountId));
    return { step: 'refused', error };
  }
}

async function buy(accountId: string, planId: string): Promise<PurchaseState> {
  const earlier = await unredeemed(accountId);
  if (earlier) return redeem(accountId, earlier);

  const outcome = await billing.purchase(planId);
  if (outcome.status !== 'purchased') return { step: outcome.status === 'failed' ? 'failed' : 'idle' };
  const purchase = { planId, receipt: outcome.receipt };
  // On a full disk, the receipt must still reach the server.
  await AsyncStorage.setItem(receiptKey(accountId), JSON.stringify(purchase)).catch(() => undefined);
  return redeem(accountId, purchase);
}

const attempt = (mutationFn: () => Promise<PurchaseState>): void =>
  startLastingMutation({ mutationKey: MUTATION_KEY, mutationFn });

/** Never charges while an earlier purchase is unconfirmed: it completes that one instead. */
export const buyPlan = (accountId: string, planId: string): void => attempt(() => buy(accountId, planId));

/** Completes a purchase whose answer was lost, if there is one. The server redeems a receipt once. */
export async function resumePurchase(accountId: string): Promise<void> {
  const purchase = await unredeemed(accountId);
  if (purchase) attempt(() => redeem(accountId, purchase));
}

/** Forgets an outcome that the owner has seen. An unfinished purchase stays in view. */
export function dismissPurchaseOutcome(): void {
  const cache = queryClient.getMutationCache();
  const attempts = cache.findAll({ mutationKey: MUTATION_KEY });
  const { step } = stateOf(attempts.at(-1)?.state);
  if (step !== 'busy' && step !== 'unconfirmed') attempts.forEach((each) => cache.remove(each));
}

export const usePurchaseState = (): PurchaseState =>
  stateOf(useMutationState({ filters: { mutationKey: MUTATION_KEY } }).at(-1));

function stateOf(latest: MutationState | undefined): PurchaseState {
  if (!latest) return { step: 'idle' };
  if (latest.status === 'success') return latest.data as PurchaseState;
  return { step: latest.status === 'error' ? 'failed' : 'busy' };
}

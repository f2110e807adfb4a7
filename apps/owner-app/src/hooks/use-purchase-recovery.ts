import { useEffect } from 'react';

import { useOnline } from './use-online';
import { useAccountId } from '@/context/session';
import { resumePurchase } from '@/services/plan-purchases';

/** Completes a paid-for membership at start, at sign-in, and when the connection returns. */
export function usePurchaseRecovery(): void {
  const accountId = useAccountId();
  const isOnline = useOnline();
  useEffect(() => {
    if (accountId && isOnline) void resumePurchase(accountId);
  }, [accountId, isOnline]);
}

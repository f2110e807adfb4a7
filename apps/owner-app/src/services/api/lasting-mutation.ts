import { type MutationKey, MutationObserver, type MutationObserverOptions } from '@tanstack/react-query';

import { queryClient } from './query-client';

/**
 * Starts a write that outlives its screen, unless one with this key is under way. Its outcome, a failure
 * too, is read through `useMutationState`.
 */
export function startLastingMutation<Result>(
  options: MutationObserverOptions<Result> & { mutationKey: MutationKey },
): void {
  if (queryClient.isMutating({ mutationKey: options.mutationKey }) > 0) return;
  new MutationObserver(queryClient, options).mutate().catch(() => undefined);
}

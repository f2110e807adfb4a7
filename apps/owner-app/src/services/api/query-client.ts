import { QueryClient } from '@tanstack/react-query';

import { RequestFailure } from './failure';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 20_000,
      // What was restored from the device must stay until its screen is opened.
      gcTime: Infinity,
      // A timeout has kept the owner waiting long enough, so it is shown at once.
      retry: (failures, error) =>
        failures < 1 && error instanceof RequestFailure && error.isUnanswered && error.code !== 'timeout',
    },
    // A write made offline fails at once instead of being sent later, unseen.
    mutations: { networkMode: 'always' },
  },
});

/** Options for a query that reads the device: it runs offline, and again on returning from the phone's settings. */
export const ON_DEVICE = {
  networkMode: 'always',
  retry: false,
  staleTime: 0,
  refetchOnWindowFocus: true,
} as const;

/** Marks everything under these query keys as stale, and reloads what is on screen. */
export async function refreshQueries(...keys: (readonly unknown[])[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

import { useState } from 'react';

/** Props for a RefreshControl that spins only for a pull, and not for reloads in the background. */
export function usePullToRefresh(reload: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void reload?.().finally(() => setRefreshing(false));
    },
  };
}

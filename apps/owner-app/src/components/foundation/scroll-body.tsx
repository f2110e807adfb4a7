import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { space } from '@/design/tokens';

interface Props {
  children?: ReactNode;
  /** Adds pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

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

/** Scrolling content with the screen's margins, and even gaps between its children. */
export function ScrollBody({ children, onRefresh }: Props): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});

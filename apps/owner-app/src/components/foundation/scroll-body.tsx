import { type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { space } from '@/design/tokens';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

interface Props {
  children?: ReactNode;
  /** Adds pull to refresh. */
  onRefresh?: () => Promise<unknown>;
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

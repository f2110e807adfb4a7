import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder, type PlaceholderProps } from './placeholder';
import { QueryFallback } from './query-fallback';
import { Skeleton } from './skeleton';
import { FailureNotice } from '@/components/ui/failure-notice';
import { space } from '@/design/tokens';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { itemsOf, type Pages } from '@/services/api/paged-query';

interface Props<Item> {
  query: UseInfiniteQueryResult<Pages<Item>>;
  renderItem: (item: Item) => ReactElement;
  empty: PlaceholderProps | undefined;
  /** Scrolls away with the list. */
  header?: ReactElement;
  columns?: number;
  /** Narrows the loaded items, as when offline a saved list stands in for a filtered one. */
  filter?: (item: Item) => boolean;
}

/** A virtualised list or grid that loads its next page as it is scrolled. Use it in `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columns = 1,
  filter,
}: Props<Item>): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  const items = itemsOf(query.data);
  return (
    <FlashList
      {...pull}
      data={filter ? items.filter(filter) : items}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, columns > 1 && styles.gridCell]}>{renderItem(item)}</View>
      )}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      // A new first row must come into view, not be held above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={[styles.cell, styles.header]}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.data ? empty && <Placeholder {...empty} /> : <QueryFallback query={query} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {query.isFetchingNextPage && <Skeleton rows={1} />}
          {query.isFetchNextPageError && <FailureNotice error={query.error} onRetry={query.fetchNextPage} />}
        </View>
      }
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - HALF_GAP },
  cell: { padding: HALF_GAP },
  gridCell: { flex: 1 },
  header: { gap: space.md },
});

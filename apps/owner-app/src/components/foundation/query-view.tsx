import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Placeholder, type PlaceholderProps } from './placeholder';
import { QueryFallback } from './query-fallback';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
  /** Shown when the data is `null` or an empty array. */
  empty?: PlaceholderProps;
  skeletonRows?: number;
}

/** Draws a query's data, or the state that stands in for it. Saved data wins over a failed reload. */
export function QueryView<Data>({ query, children, empty, skeletonRows }: Props<Data>): ReactElement | null {
  const { data } = query;
  if (data === undefined) return <QueryFallback query={query} skeletonRows={skeletonRows} />;
  if (data === null) return empty ? <Placeholder {...empty} /> : null;
  if (empty && Array.isArray(data) && data.length === 0) return <Placeholder {...empty} />;
  return <>{children(data)}</>;
}

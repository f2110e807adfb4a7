import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Placeholder, type PlaceholderProps } from './placeholder';
import { QueryFallback } from './query-fallback';
import { Screen } from './screen';

interface Props<Data> {
  /** Shown until there is data. */
  title: string;
  query: UseQueryResult<Data>;
  /** Shown when the data is `null`, and no reload that may find it is under way. */
  missing?: PlaceholderProps;
  children: (data: NonNullable<Data>) => ReactElement;
}

/** For a screen whose title or footer needs a query's data: a plain frame stands in until that arrives. */
export function QueryScreen<Data>({ title, query, missing, children }: Props<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {query.data === null && !query.isFetching && missing ? (
        <Placeholder {...missing} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

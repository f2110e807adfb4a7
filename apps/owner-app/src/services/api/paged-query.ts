import type { Paged } from '@pet-clinic/contracts/common';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './query-client';

export type Pages<Item> = InfiniteData<Paged<Item>>;
export type PagedOptions<Item> = UseInfiniteQueryOptions<
  Paged<Item>,
  Error,
  Pages<Item>,
  QueryKey,
  string | undefined
>;

interface PagedSource {
  queryKey: QueryKey;
  path: string;
  params?: object;
  meta?: QueryMeta;
}

/** Options for `useInfiniteQuery` over any `{items, nextCursor}` list. */
export function pagedQuery<Item>({ queryKey, path, params, meta }: PagedSource): PagedOptions<Item> {
  return infiniteQueryOptions({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => api.get<Paged<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });
}

export function itemsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** An item from any loaded list under this key, so that its own screen can draw at once, also offline. */
export function listedItem<Item extends { id: string }>(queryKey: QueryKey, id: string): Item | undefined {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey })
    .flatMap(([, pages]) => itemsOf(pages))
    .find((item) => item.id === id);
}

import type { Brand, BrandQuery, Collection, Product, ProductQuery } from '@pet-clinic/contracts/catalogue';
import type { WholeList } from '@pet-clinic/contracts/common';
import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { RequestFailure } from './api/failure';
import { listedItem, pagedQuery, type Pages } from './api/paged-query';
import { queryClient } from './api/query-client';

const PAGE_SIZE = 24;
// Every search leaves a list behind, so these are not kept for the whole session as other data is.
const gcTime = 5 * MINUTE_MS;

const LISTS_KEY = ['products', 'list'];
const COLLECTIONS_KEY = ['products', 'collections'];

export type ProductFilters = Omit<ProductQuery, 'cursor' | 'limit'>;

export function useProducts(filters: ProductFilters): UseInfiniteQueryResult<Pages<Product>> {
  const params = { ...filters, limit: PAGE_SIZE };
  return useInfiniteQuery({
    ...pagedQuery<Product>({ queryKey: [...LISTS_KEY, params], path: '/products', params }),
    gcTime,
  });
}

const tiledProduct = (id: string): Product | undefined =>
  listedItem<Product>(LISTS_KEY, id) ??
  queryClient
    .getQueryData<Collection[]>(COLLECTIONS_KEY)
    ?.flatMap(({ products }) => products)
    .find((product) => product.id === id);

/** Draws at once from its tile. Its data is null once the product is no longer on sale. */
export function useProduct(id: string): UseQueryResult<Product | null> {
  return useQuery({
    queryKey: ['products', 'one', id],
    queryFn: () =>
      api
        .get<Product>(`/products/${encodeURIComponent(id)}`)
        .catch((error: unknown) =>
          error instanceof RequestFailure && error.status === 404 ? null : Promise.reject(error),
        ),
    placeholderData: () => tiledProduct(id),
    staleTime: 0,
    gcTime,
  });
}

export function useCollections(): UseQueryResult<Collection[]> {
  return useQuery({
    queryKey: COLLECTIONS_KEY,
    queryFn: async () => (await api.get<WholeList<Collection>>('/collections')).items,
  });
}

export function useBrands(query: BrandQuery): UseQueryResult<Brand[]> {
  return useQuery({
    queryKey: ['brands', query],
    queryFn: async () => (await api.get<WholeList<Brand>>('/brands', query)).items,
  });
}

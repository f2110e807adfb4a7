import type { Invoice } from '@pet-clinic/contracts/invoices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { itemsOf, pagedQuery, type Pages } from './api/paged-query';
import { queryClient } from './api/query-client';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';

export const INVOICES_KEY = ['invoices'] as const;

const invoicePath = (id: string): string => `/invoices/${encodeURIComponent(id)}`;

/** For `useInfiniteQuery` and `prefetchInfiniteQuery`. */
export const invoiceListQuery = pagedQuery<Invoice>({
  queryKey: [...INVOICES_KEY, 'list'],
  path: '/invoices',
  meta: SAVED_FOR_ACCOUNT,
});

function listedInvoice(id: string): Invoice | undefined {
  const pages = queryClient.getQueryData<Pages<Invoice>>(invoiceListQuery.queryKey);
  return itemsOf(pages).find((invoice) => invoice.id === id);
}

/** Draws at once from the list, also offline. It keeps no copy of its own, which could be older than the list. */
export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useQuery({
    queryKey: [...INVOICES_KEY, 'one', id],
    queryFn: () => api.get<Invoice>(invoicePath(id)),
    initialData: () => listedInvoice(id),
    staleTime: 0,
    gcTime: 0,
  });
}

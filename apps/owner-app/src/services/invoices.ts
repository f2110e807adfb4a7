import type { Invoice } from '@pet-clinic/contracts/invoices';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { itemsOf, pagedQuery, type Pages } from './api/paged-query';
import { queryClient } from './api/query-client';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';
import { downloadFile } from './downloads';
import { shareFile } from '@/device/downloads';
import { translator } from '@/i18n';

export const INVOICES_KEY = ['invoices'] as const;

const invoicePath = (id: string): string => `/invoices/${encodeURIComponent(id)}`;
const invoiceKey = (id: string): QueryKey => [...INVOICES_KEY, 'one', id];
const fetchInvoice = (id: string): Promise<Invoice> => api.get(invoicePath(id));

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
    queryKey: invoiceKey(id),
    queryFn: () => fetchInvoice(id),
    initialData: () => listedInvoice(id),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Fetches the PDF each time, as it shows the status of that moment. */
export function useShareInvoicePdf({ id, number }: Invoice): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const pdf = await downloadFile(`${invoicePath(id)}/pdf`, 'application/pdf');
      await shareFile(pdf, translator.t('invoices.fileTitle', { number }));
    },
  });
}

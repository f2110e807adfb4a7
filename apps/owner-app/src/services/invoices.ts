import type { Invoice } from '@pet-clinic/contracts/invoices';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { listedItem, pagedQuery } from './api/paged-query';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';
import { downloadFile } from './downloads';
import { shareFile } from '@/device/downloads';
import { translator } from '@/i18n';

export const INVOICES_KEY = ['invoices'] as const;

// An invoice is a small file, so it is not given the minutes that a scan may need.
const PDF_TIMEOUT_MS = 30_000;

const invoicePath = (id: string): string => `/invoices/${encodeURIComponent(id)}`;

/** For `useInfiniteQuery` and `prefetchInfiniteQuery`. */
export const invoiceListQuery = pagedQuery<Invoice>({
  queryKey: [...INVOICES_KEY, 'list'],
  path: '/invoices',
  meta: SAVED_FOR_ACCOUNT,
});

/** Draws at once from the list, also offline. It keeps no copy of its own, which could be older than the list. */
export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useQuery({
    queryKey: [...INVOICES_KEY, 'one', id],
    queryFn: () => api.get<Invoice>(invoicePath(id)),
    initialData: () => listedItem<Invoice>(invoiceListQuery.queryKey, id),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Fetches the PDF each time, as it shows the status of that moment. */
export function useShareInvoicePdf({ id, number }: Invoice): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const pdf = await downloadFile(`${invoicePath(id)}/pdf`, 'application/pdf', PDF_TIMEOUT_MS);
      await shareFile(pdf, translator.t('invoices.fileTitle', { number }));
    },
  });
}

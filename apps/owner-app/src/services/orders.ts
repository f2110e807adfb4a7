import type { Order } from '@pet-clinic/contracts/orders';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { listedItem, pagedQuery } from './api/paged-query';
import { queryClient } from './api/query-client';
import { refreshAccountData, SAVED_FOR_ACCOUNT } from './api/saved-queries';

const TRACK_EVERY_MS = 15_000;

const orderKey = (id: string): string[] => ['orders', 'one', id];

export const orderListQuery = pagedQuery<Order>({
  queryKey: ['orders', 'list'],
  path: '/orders',
  meta: SAVED_FOR_ACCOUNT,
});

export const isOrderOpen = ({ status }: Order): boolean => status !== 'delivered' && status !== 'cancelled';

/** Draws at once from the list, also offline, and follows the order until it is over. */
export function useTrackedOrder(id: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: orderKey(id),
    queryFn: () => api.get<Order>(`/orders/${encodeURIComponent(id)}`),
    initialData: () => listedItem<Order>(orderListQuery.queryKey, id),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && (isOrderOpen(data) || data.paymentState === 'refund_pending') ? TRACK_EVERY_MS : false,
  });
}

export function useOrderChange<Input>(
  change: (input: Input) => Promise<Order>,
): UseMutationResult<Order, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess: (order) => queryClient.setQueryData(orderKey(order.id), order),
    // Stock and invoices follow an order, and a refusal means that our copy was stale.
    onSettled: () => void refreshAccountData(),
  });
}

export const useCancelOrder = (id: string): UseMutationResult<Order, Error, void> =>
  useOrderChange(() => api.post(`/orders/${id}/cancel`));

import type { Paged } from '@pet-clinic/contracts/common';
import { type Address, MAX_ADDRESSES, type NewAddress } from '@pet-clinic/contracts/delivery';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { queryClient, refreshQueries } from './api/query-client';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';

const addressesQuery = queryOptions({
  queryKey: ['addresses'],
  queryFn: async () => (await api.get<Paged<Address>>('/addresses', { limit: MAX_ADDRESSES })).items,
  meta: SAVED_FOR_ACCOUNT,
});

export const useAddressList = (): UseQueryResult<Address[]> => useQuery(addressesQuery);

function changeAddresses(change: (addresses: Address[]) => Address[]): void {
  queryClient.setQueryData(addressesQuery.queryKey, (addresses = []) => change(addresses));
  void refreshQueries(addressesQuery.queryKey);
}

/** Adds an address, or changes the one with this id. */
export function useSaveAddress(id?: string): UseMutationResult<Address, Error, NewAddress> {
  return useMutation({
    mutationFn: (address) =>
      id ? api.patch<Address>(`/addresses/${id}`, address) : api.post<Address>('/addresses', address),
    onSuccess: (saved) =>
      changeAddresses((addresses) => [
        ...new Map([...addresses, saved].map((address) => [address.id, address])).values(),
      ]),
  });
}

export function useDeleteAddress(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/addresses/${id}`),
    onSuccess: () => changeAddresses((addresses) => addresses.filter((address) => address.id !== id)),
  });
}

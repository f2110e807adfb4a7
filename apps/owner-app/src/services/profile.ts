import type { Owner, OwnerPatch } from '@pet-clinic/contracts/identity';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { queryClient } from './api/query-client';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';
import { useAccountId } from '@/context/session';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api.get<Owner>('/me'),
  meta: SAVED_FOR_ACCOUNT,
});

/** The signed-in owner. Safe to call signed out, when it has no data. */
export function useOwner(): UseQueryResult<Owner> {
  return useQuery({ ...profileQuery, enabled: useAccountId() !== undefined });
}

export function useUpdateOwner(): UseMutationResult<Owner, Error, OwnerPatch> {
  return useMutation({
    mutationFn: (patch) => api.patch<Owner>('/me', patch),
    onSuccess: (owner) => queryClient.setQueryData(profileQuery.queryKey, owner),
  });
}

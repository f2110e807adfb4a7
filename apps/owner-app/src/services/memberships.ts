import { MAX_PAGE_SIZE, type Paged, type WholeList } from '@pet-clinic/contracts/common';
import type { Membership, Plan } from '@pet-clinic/contracts/membership';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { SAVED_FOR_ACCOUNT, SAVED_FOR_ALL } from './api/saved-queries';

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({
    queryKey: ['plans'],
    queryFn: async () => (await api.get<WholeList<Plan>>('/plans')).items,
    meta: SAVED_FOR_ALL,
  });
}

/** The owner's terms, latest first. */
export function useMemberships(): UseQueryResult<Membership[]> {
  return useQuery({
    queryKey: ['memberships'],
    queryFn: async () => (await api.get<Paged<Membership>>('/memberships', { limit: MAX_PAGE_SIZE })).items,
    meta: SAVED_FOR_ACCOUNT,
  });
}

/** The term that runs today, then any bought ahead. It goes by dates, since a saved status grows stale. */
export function liveTerms(terms: readonly Membership[], today: string): Membership[] {
  return terms.filter(({ status, end }) => status !== 'cancelled' && end >= today).reverse();
}

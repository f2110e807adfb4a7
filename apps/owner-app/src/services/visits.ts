import type { NewVisit, Visit, VisitMove, VisitQuote } from '@pet-clinic/contracts/visits';
import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { itemsOf, listedItem, type PagedOptions, pagedQuery, type Pages } from './api/paged-query';
import { queryClient } from './api/query-client';
import { refreshAccountData, SAVED_FOR_ACCOUNT } from './api/saved-queries';

export type VisitPeriod = 'upcoming' | 'past';

export const VISITS_KEY = ['visits'] as const;
const LISTS_KEY = [...VISITS_KEY, 'list'] as const;
const visitKey = (id: string): QueryKey => [...VISITS_KEY, 'one', id];

/** For `useInfiniteQuery` and `prefetchInfiniteQuery`. A pet's visits are filtered by `petId`. */
export const visitListQuery = (when: VisitPeriod | undefined, petId?: string): PagedOptions<Visit> =>
  pagedQuery({
    queryKey: [...LISTS_KEY, { when, petId }],
    path: '/appointments',
    params: { when, petId },
    // Only the account's two lists are kept fresh on the device, and any other copy would fall behind them.
    meta: petId ? undefined : SAVED_FOR_ACCOUNT,
  });

const loadedVisits = (when: VisitPeriod): Visit[] =>
  itemsOf(queryClient.getQueryData<Pages<Visit>>(visitListQuery(when).queryKey));

/** Latest first. Until its own list arrives, and offline, the account's two lists stand in. */
export function useVisitsOfPet(petId: string): UseInfiniteQueryResult<Pages<Visit>> {
  return useInfiniteQuery({
    ...visitListQuery(undefined, petId),
    placeholderData: () => {
      const items = [...loadedVisits('upcoming').reverse(), ...loadedVisits('past')].filter(
        (visit) => visit.petId === petId,
      );
      return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
    },
  });
}

/** Where the owner last booked a visit that was not cancelled. */
export function useLastUsedClinicId(): string | undefined {
  const upcoming = useInfiniteQuery(visitListQuery('upcoming'));
  const past = useInfiniteQuery(visitListQuery('past'));
  return [...itemsOf(upcoming.data), ...itemsOf(past.data)]
    .filter((visit) => visit.status !== 'cancelled')
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0]?.clinicId;
}

/** Draws at once from any list that holds the visit, also offline. */
export function useVisit(id: string): UseQueryResult<Visit> {
  return useQuery({
    queryKey: visitKey(id),
    queryFn: () => api.get<Visit>(`/appointments/${encodeURIComponent(id)}`),
    initialData: () => listedItem<Visit>(LISTS_KEY, id),
    staleTime: 0,
  });
}

export const visitQuoteQuery = (serviceItemId: string): UseQueryOptions<VisitQuote> => ({
  queryKey: ['visit-quote', serviceItemId],
  queryFn: () => api.post<VisitQuote>('/appointments/quote', { serviceItemId }),
  staleTime: 0,
});

function useVisitChange<Input>(
  change: (input: Input) => Promise<Visit>,
): UseMutationResult<Visit, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess: (visit) => queryClient.setQueryData(visitKey(visit.id), visit),
    // Free seats follow a visit, and a refusal means that our copy was stale.
    onSettled: () => void refreshAccountData(),
  });
}

export const useBookVisit = (): UseMutationResult<Visit, Error, NewVisit> =>
  useVisitChange((visit) => api.post('/appointments', visit));

export const useCancelVisit = (id: string): UseMutationResult<Visit, Error, void> =>
  useVisitChange(() => api.post(`/appointments/${id}/cancel`));

export const useMoveVisit = (id: string): UseMutationResult<Visit, Error, VisitMove> =>
  useVisitChange((move) => api.post(`/appointments/${id}/reschedule`, move));

export const useSwitchToPayAtClinic = (id: string): UseMutationResult<Visit, Error, void> =>
  useVisitChange(() => api.post(`/appointments/${id}/pay-at-clinic`));

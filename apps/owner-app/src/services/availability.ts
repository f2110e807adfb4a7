import type {
  Alternatives,
  AlternativesQuery,
  ClinicStart,
  DayRoom,
  DaysQuery,
  Slot,
  SlotsQuery,
} from '@pet-clinic/contracts/availability';
import type { WholeList } from '@pet-clinic/contracts/common';
import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { UseQueryOptions } from '@tanstack/react-query';

import { api } from './api/client';
import { queryClient } from './api/query-client';

export const AVAILABILITY_KEY = ['availability'] as const;

// Seats go while the owner looks at them, so these reload on every opening and while shown.
const LIVE = { staleTime: 0, refetchInterval: 15_000, gcTime: 5 * MINUTE_MS };

function liveList<Item>(path: string, params: object): UseQueryOptions<Item[]> {
  return {
    ...LIVE,
    queryKey: [...AVAILABILITY_KEY, path, params],
    queryFn: async () => (await api.get<WholeList<Item>>(path, params)).items,
  };
}

export const slotsQuery = (params: SlotsQuery): UseQueryOptions<Slot[]> => liveList('/slots', params);

export const daysQuery = (params: DaysQuery): UseQueryOptions<DayRoom[]> =>
  liveList('/availability/days', params);

/** Each clinic's first free start for a service. */
export const earliestStartsQuery = (serviceItemId: string): UseQueryOptions<ClinicStart[]> =>
  liveList('/availability/earliest', { serviceItemId });

export const alternativesQuery = (params: AlternativesQuery): UseQueryOptions<Alternatives> => ({
  ...LIVE,
  queryKey: [...AVAILABILITY_KEY, 'alternatives', params],
  queryFn: () => api.get<Alternatives>('/availability/alternatives', params),
});

/** A clinic's first free start, if the clinic list has loaded it. */
export function knownEarliestStart({ clinicId, serviceItemId }: DaysQuery): string | undefined {
  const starts = queryClient.getQueryData<ClinicStart[]>(earliestStartsQuery(serviceItemId).queryKey);
  return starts?.find((earliest) => earliest.clinicId === clinicId)?.start;
}

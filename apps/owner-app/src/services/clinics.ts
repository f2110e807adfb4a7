import type { Clinic, ServiceItem } from '@pet-clinic/contracts/clinics';
import type { WholeList } from '@pet-clinic/contracts/common';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { SAVED_FOR_ALL } from './api/saved-queries';

export const clinicsQuery = queryOptions({
  queryKey: ['clinics'],
  queryFn: async () => (await api.get<WholeList<Clinic>>('/clinics')).items,
  meta: SAVED_FOR_ALL,
});

export const serviceItemsQuery = queryOptions({
  queryKey: ['service-items'],
  queryFn: async () => (await api.get<WholeList<ServiceItem>>('/services')).items,
  meta: SAVED_FOR_ALL,
});

export const useClinics = (): UseQueryResult<Clinic[]> => useQuery(clinicsQuery);

export const useServiceItems = (): UseQueryResult<ServiceItem[]> => useQuery(serviceItemsQuery);

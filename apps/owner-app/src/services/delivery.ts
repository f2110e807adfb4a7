import type { WholeList } from '@pet-clinic/contracts/common';
import type { DeliveryOffer } from '@pet-clinic/contracts/delivery';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';

export function useDeliveryOffer(pincode: string | undefined): UseQueryResult<DeliveryOffer> {
  return useQuery({
    queryKey: ['delivery', 'pincode', pincode],
    queryFn: pincode ? () => api.get<DeliveryOffer>('/delivery', { pincode }) : skipToken,
  });
}

export function useDeliveryCities(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['delivery', 'cities'],
    queryFn: async () => (await api.get<WholeList<string>>('/delivery/cities')).items,
  });
}

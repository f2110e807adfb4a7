import type { ServerConfig } from '@pet-clinic/contracts/config';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { SAVED_FOR_ALL } from './api/saved-queries';

export const configQuery = queryOptions({
  queryKey: ['config'],
  queryFn: () => api.get<ServerConfig>('/config'),
  meta: SAVED_FOR_ALL,
});

export const useServerConfig = (): UseQueryResult<ServerConfig> => useQuery(configQuery);

/** True once the server is known to have no payment gateway. */
export const useLacksOnlinePayment = (): boolean => useServerConfig().data?.onlinePayment === false;

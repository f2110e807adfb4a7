import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  askForLocation,
  currentFix,
  type Fix,
  lastKnownFix,
  type LocationAccess,
  readLocationAccess,
} from '@/device/location';
import { ON_DEVICE } from '@/services/api/query-client';

export interface Whereabouts {
  state: Exclude<LocationAccess, 'granted'> | 'checking' | 'locating' | 'noFix' | 'located';
  position?: Fix;
  /** Asks for the permission where it is missing, then looks again. */
  locate: () => Promise<void>;
}

const ACCESS_KEY = ['location', 'access'];

/** Where the phone is. The last known fix stands in until a fresh one comes; neither is stored or sent. */
export function useWhereabouts(): Whereabouts {
  const client = useQueryClient();
  const access = useQuery({ ...ON_DEVICE, queryKey: ACCESS_KEY, queryFn: readLocationAccess });
  const enabled = access.data === 'granted';
  const last = useQuery({ ...ON_DEVICE, enabled, queryKey: ['location', 'last'], queryFn: lastKnownFix });
  const fresh = useQuery({ ...ON_DEVICE, enabled, queryKey: ['location', 'fresh'], queryFn: currentFix });

  const locate = async (): Promise<void> => {
    const answer = await askForLocation().catch((): LocationAccess => 'switchedOff');
    client.setQueryData(ACCESS_KEY, answer);
    if (enabled) await fresh.refetch();
  };

  if (access.data !== 'granted')
    return { state: access.data ?? (access.isError ? 'switchedOff' : 'checking'), locate };
  const position = fresh.data ?? last.data;
  if (position) return { state: 'located', position, locate };
  return { state: fresh.isError ? 'noFix' : 'locating', locate };
}

import { useEffect } from 'react';

import { useOnline } from './use-online';
import { keepOfflineCopy } from '@/services/offline-copy';
import { usePetList } from '@/services/pets';

export function useOfflineCopy(): void {
  const isOnline = useOnline();
  const petCount = usePetList().data?.length;
  useEffect(() => (isOnline && petCount !== undefined ? keepOfflineCopy() : undefined), [isOnline, petCount]);
}

import { useEffect, useState } from 'react';

import { serverNow, useClockStore } from '@/context/server-clock';

/** The server's time in epoch milliseconds, renewed every `tickMs`. */
export function useNow(tickMs = 15_000): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, tickMs);
    const unsubscribe = useClockStore.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickMs]);

  return now;
}

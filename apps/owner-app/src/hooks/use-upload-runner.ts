import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import { useEffect } from 'react';

import { useOnline } from './use-online';
import { useAccountId } from '@/context/session';
import { useQueuedUploads } from '@/services/upload-queue';
import { sendWaitingUploads } from '@/services/upload-sender';

const FIRST_PAUSE_MS = 3000;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

/** Sends the account's queued uploads while it is online, and pauses longer after each round that fails. */
export function useUploadRunner(): void {
  const accountId = useAccountId();
  const isOnline = useOnline();
  const waitingIds = useQueuedUploads()
    .flatMap(({ id, rejection }) => (rejection ? [] : [id]))
    .join();

  useEffect(() => {
    if (!accountId || !isOnline || !waitingIds) return;
    let isCurrent = true;
    let nextRound: ReturnType<typeof setTimeout> | undefined;
    const run = async (pauseMs: number): Promise<void> => {
      await sendWaitingUploads(accountId);
      if (isCurrent) nextRound = setTimeout(() => run(Math.min(pauseMs * 2, LONGEST_PAUSE_MS)), pauseMs);
    };
    void run(FIRST_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(nextRound);
    };
  }, [accountId, isOnline, waitingIds]);
}

import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { apiAddress } from './address';
import { onNetworkChange } from '@/device/network';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_EVERY_MS = 2000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Asks the API whether it is there, and keeps asking until it is. Its answer alone decides "offline". */
export async function probeConnection(): Promise<void> {
  const isReachable = await axios
    .get(apiAddress('/health'), { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
    .then(
      () => true,
      () => false,
    );
  onlineManager.setOnline(isReachable);
  clearTimeout(nextProbe);
  if (!isReachable) nextProbe = setTimeout(probeConnection, PROBE_EVERY_MS);
}

export function watchConnection(): void {
  onlineManager.setEventListener(() => onNetworkChange(() => void probeConnection()));
}

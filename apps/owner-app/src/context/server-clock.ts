import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Smaller differences are network delay, and following them would make countdowns stutter.
const TOLERANCE_MS = 2000;

export const useClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), { name: 'server-clock', storage: createJSONStorage(() => AsyncStorage) }),
);

/** The time on the server's clock, in epoch milliseconds, however the phone's clock is set. */
export const serverNow = (): number => Date.now() + useClockStore.getState().offsetMs;

export function followServerTime(serverTime: string): void {
  const reported = Date.parse(serverTime);
  if (Math.abs(reported - serverNow()) > TOLERANCE_MS)
    useClockStore.setState({ offsetMs: reported - Date.now() });
}

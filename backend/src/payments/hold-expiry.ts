import { epochMs } from '@pet-clinic/contracts/india-time';

/** Nothing is written when a hold runs out. Its visit or order reads like this from that instant. */
export const EXPIRED_HOLD = {
  status: 'cancelled',
  cancelledBy: 'system',
  cancelReason: 'hold_expired',
} as const;

export const hasRunOut = (holdUntil: string, now: Date): boolean => epochMs(holdUntil) <= now.getTime();

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { serverNow } from '@/context/server-clock';
import { useNow } from '@/hooks/use-now';
import { countdownText } from '@/i18n/time-text';
import { RequestFailure } from '@/services/api/failure';

interface Wait {
  /** The reason and a live countdown, while the server's wait lasts. */
  text: string | undefined;
  /** Starts the wait if this failure asks for one. */
  note: (error: unknown) => void;
  clear: () => void;
}

export const asksToWait = (error: unknown): error is RequestFailure =>
  error instanceof RequestFailure && error.status === 429;

export function useWait(): Wait {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [wait, setWait] = useState<{ code: string; until: number }>();
  const reason = wait?.code === 'phone_locked' || wait?.code === 'resend_too_soon' ? wait.code : 'other';
  return {
    text:
      wait && wait.until > now
        ? t(`signIn.wait.${reason}`, { time: countdownText(wait.until, now) })
        : undefined,
    note: (error) => {
      if (asksToWait(error))
        setWait({ code: error.code, until: serverNow() + (error.problem?.retryAfterSeconds ?? 30) * 1000 });
    },
    clear: () => setWait(undefined),
  };
}

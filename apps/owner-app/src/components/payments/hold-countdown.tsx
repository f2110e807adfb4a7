import { epochMs } from '@pet-clinic/contracts/india-time';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { countdownText } from '@/i18n/time-text';
import { refreshPayables } from '@/services/payments';

export function HoldCountdown({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(1000);
  const isOver = now >= epochMs(until);

  useEffect(() => {
    if (isOver) void refreshPayables();
  }, [isOver]);

  return isOver ? (
    <Notice tint="warning" icon="timer" message={t('payments.holdOver')} />
  ) : (
    <Notice
      tint="warning"
      icon="timer"
      role="timer"
      title={t('payments.held', { time: countdownText(until, now) })}
    />
  );
}

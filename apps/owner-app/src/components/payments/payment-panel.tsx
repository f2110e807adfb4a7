import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HoldCountdown } from './hold-countdown';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Notice } from '@/components/ui/notice';
import type { PaymentFlow } from '@/hooks/use-payment';

const TINTS = { checking: 'primary', failed: 'danger', refunded: 'warning' } as const;

interface Props {
  payment: PaymentFlow;
  holdUntil?: string | null;
}

/** How a payment stands, and how long its seats or stock are held. */
export function PaymentPanel({ payment: { phase, refusal }, holdUntil }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {(phase === 'checking' || phase === 'failed' || phase === 'refunded') && (
        <Notice
          tint={TINTS[phase]}
          role="alert"
          title={t(`payments.${phase}.title`)}
          message={t(`payments.${phase}.message`)}
        />
      )}
      <FailureNotice error={refusal} />
      {holdUntil && phase !== 'paid' ? <HoldCountdown until={holdUntil} /> : null}
    </>
  );
}

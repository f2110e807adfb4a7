import { DELIVERY_STEPS, type Order } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/ui/timeline';
import { momentText } from '@/i18n/time-text';

export function OrderSteps({ order: { history, status } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const done = history
    .filter((step) => step.status !== 'pending_payment')
    .map((step) => ({ title: t(`orders.status.${step.status}`), when: momentText(step.at) }));
  const ahead =
    status === 'cancelled'
      ? []
      : DELIVERY_STEPS.slice(DELIVERY_STEPS.findIndex((step) => step === status) + 1);
  return (
    <Timeline
      title={t('orders.timeline')}
      steps={[...done, ...ahead.map((step) => ({ title: t(`orders.status.${step}`), isAhead: true }))]}
    />
  );
}

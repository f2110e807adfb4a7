import type { VisitStep } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/ui/timeline';
import { momentText } from '@/i18n/time-text';

export function VisitHistory({ steps }: { steps: VisitStep[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Timeline
      title={t('visits.history.title')}
      steps={steps.map(({ event, at, fromStart, fromClinicName }) => ({
        title: t(`visits.history.${event}`),
        detail:
          fromStart &&
          t('visits.history.movedFrom', {
            origin: [momentText(fromStart), fromClinicName].filter(Boolean).join(' · '),
          }),
        when: momentText(at),
      }))}
    />
  );
}

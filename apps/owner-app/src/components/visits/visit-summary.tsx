import { epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { Visit } from '@pet-clinic/contracts/visits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_TINTS } from './visit-facts';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { momentText } from '@/i18n/time-text';
import { useClinics } from '@/services/clinics';

interface Props {
  visit: Pick<Visit, 'category' | 'serviceName' | 'petName' | 'clinicId' | 'clinicName' | 'start' | 'end'>;
  timeAction?: ReactNode;
  clinicAction?: ReactNode;
}

/** What, when and where, for a visit that is booked or about to be. */
export function VisitSummary({ visit, timeAction, clinicAction }: Props): ReactElement {
  const { t } = useTranslation();
  const clinic = useClinics().data?.find(({ id }) => id === visit.clinicId);
  const minutes = (epochMs(visit.end) - epochMs(visit.start)) / MINUTE_MS;
  return (
    <Card rows>
      <ListRow
        icon={visit.category}
        tint={CATEGORY_TINTS[visit.category]}
        title={visit.serviceName}
        subtitle={t('visits.forWhom', { pet: visit.petName })}
      />
      <ListRow
        icon="calendar"
        title={momentText(visit.start)}
        subtitle={t('common.minutes', { count: minutes })}
        trailing={timeAction}
      />
      <ListRow
        icon="place"
        title={visit.clinicName}
        subtitle={clinic && `${clinic.area}, ${clinic.city}`}
        trailing={clinicAction}
      />
    </Card>
  );
}

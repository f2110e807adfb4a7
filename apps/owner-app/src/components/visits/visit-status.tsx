import type { Visit } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { statusOf } from './visit-facts';
import { Badge } from '@/components/ui/badge';

const TINTS = {
  pending_payment: 'warning',
  confirmed: 'success',
  completed: 'primary',
  cancelled: 'danger',
  no_show: 'neutral',
  expired: 'neutral',
} as const;

export function VisitStatus({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const status = statusOf(visit);
  return <Badge tint={TINTS[status]} label={t(`visits.status.${status}`)} />;
}

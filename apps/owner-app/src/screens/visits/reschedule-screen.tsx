import type { ReactElement } from 'react';

import { RescheduleForm } from './reschedule-form';
import { WithVisit } from '@/components/visits/with-visit';

export function RescheduleScreen(): ReactElement {
  return <WithVisit>{(visit) => <RescheduleForm visit={visit} />}</WithVisit>;
}

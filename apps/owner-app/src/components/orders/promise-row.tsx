import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useNow } from '@/hooks/use-now';
import { nearDayText, timeText } from '@/i18n/time-text';

export function PromiseRow({
  promisedBy,
  isEstimate,
}: {
  promisedBy: string;
  isEstimate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const date = indiaDate(promisedBy);
  const kind = isEstimate ? 'estimate' : 'promised';
  return (
    <ListRow
      icon="delivery"
      tint="success"
      title={t('orders.promise.when', { day: nearDayText(date, now), time: timeText(promisedBy) })}
      subtitle={t(`orders.promise.${date > indiaDate(now) ? 'nextDay' : kind}`)}
    />
  );
}

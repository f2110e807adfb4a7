import type { Membership } from '@pet-clinic/contracts/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Benefits } from './benefits';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { dateText } from '@/i18n/time-text';
import { liveTerms } from '@/services/memberships';

/** The current plan and its renewals, or a reason to join. */
export function StandingCard({ terms, today }: { terms: Membership[]; today: string }): ReactElement {
  const { t } = useTranslation();
  const [current, ...renewals] = liveTerms(terms, today);

  if (!current) {
    const [last] = terms;
    return (
      <Card rows>
        <ListRow
          icon="membership"
          tint="warning"
          title={
            last ? t('membership.ended.title', { date: dateText(last.end) }) : t('membership.pitch.title')
          }
          subtitle={t(last ? 'membership.ended.message' : 'membership.pitch.message')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Badge tint="success" icon="check" label={t('membership.active')} />
      <ListRow
        icon="membership"
        tint="warning"
        title={current.planName}
        subtitle={t('membership.until', { date: dateText(current.end) })}
      />
      <Benefits discounts={current.discounts} tint="success" />
      {renewals.map(({ id, planName, start, end }) => (
        <ListRow
          key={id}
          icon="repeat"
          title={t('membership.renewal', { plan: planName })}
          subtitle={t('membership.dates', { start: dateText(start), end: dateText(end) })}
        />
      ))}
    </Card>
  );
}

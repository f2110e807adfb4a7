import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/foundation/paged-list';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { VisitCard } from '@/components/visits/visit-card';
import { visitListQuery, type VisitPeriod } from '@/services/visits';

const PERIODS = ['upcoming', 'past'] as const;

export function VisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<VisitPeriod>('upcoming');
  // The clinic changes visits too, so the list reloads whenever it comes into view.
  const visits = useInfiniteQuery({ ...visitListQuery(period), staleTime: 0, subscribed: useIsFocused() });

  return (
    <Screen
      isTab
      scroll={false}
      title={t('common.tabs.appointments')}
      pinned={
        <SegmentedTabs
          label={t('visits.period.label')}
          options={PERIODS.map((value) => ({ value, label: t(`visits.period.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={
        <Button icon="add" label={t('booking.title')} needsNetwork onPress={() => router.push('/book')} />
      }
    >
      <PagedList
        key={period}
        query={visits}
        renderItem={(visit) => <VisitCard visit={visit} />}
        empty={{
          icon: period === 'past' ? 'history' : 'calendar',
          title: t(`visits.empty.${period}.title`),
          message: t(`visits.empty.${period}.message`),
        }}
      />
    </Screen>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from './placeholder';
import { Skeleton } from './skeleton';
import { useOnline } from '@/hooks/use-online';
import { failureText } from '@/services/api/failure';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  skeletonRows?: number;
}

/** What a query without data shows: offline, failed with Retry, or a skeleton. */
export function QueryFallback({ query, skeletonRows }: Props): ReactElement {
  const { t } = useTranslation();
  if (!useOnline())
    return (
      <Placeholder
        icon="offline"
        tint="neutral"
        title={t('common.offline.noConnection')}
        message={t('common.offline.nothingSaved')}
      />
    );
  if (!query.error || query.isFetching) return <Skeleton rows={skeletonRows} />;
  return (
    <Placeholder
      icon="error"
      tint="danger"
      title={t('common.failure.title')}
      message={failureText(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

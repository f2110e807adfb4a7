import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder, type PlaceholderProps } from './placeholder';
import { Skeleton } from './skeleton';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { failureText } from '@/services/api/failure';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  /** One row stands for a small part of a screen, whose failure is a notice and leaves the rest in view. */
  skeletonRows?: number;
}

/** What a query without data shows: offline, failed with Retry, or a skeleton. */
export function QueryFallback({ query, skeletonRows }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (isOnline && (!query.error || query.isFetching)) return <Skeleton rows={skeletonRows} />;

  const state: PlaceholderProps = isOnline
    ? {
        icon: 'error',
        tint: 'danger',
        title: t('common.failure.title'),
        message: failureText(query.error),
        action: { label: t('common.retry'), onPress: () => query.refetch() },
      }
    : {
        icon: 'offline',
        tint: 'neutral',
        title: t('common.offline.noConnection'),
        message: t('common.offline.nothingSaved'),
      };
  if (skeletonRows !== 1) return <Placeholder {...state} />;
  const { action, ...notice } = state;
  return (
    <Notice {...notice}>{action && <Button compact variant="danger" icon="refresh" {...action} />}</Notice>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderOverview } from './order-overview';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { useTrackedOrder } from '@/services/orders';

export function OrderStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTrackedOrder(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <OrderOverview order={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('orders.one')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

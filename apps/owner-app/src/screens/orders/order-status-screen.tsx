import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderOverview } from './order-overview';
import { QueryScreen } from '@/components/foundation/query-screen';
import { useTrackedOrder } from '@/services/orders';

export function OrderStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTrackedOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('orders.one')} query={query}>
      {(order) => <OrderOverview order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

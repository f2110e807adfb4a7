import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderTile } from './order-tile';
import { PagedList } from '@/components/foundation/paged-list';
import { Screen } from '@/components/foundation/screen';
import { orderListQuery } from '@/services/orders';

export function OrderListScreen(): ReactElement {
  const { t } = useTranslation();
  // The shop moves orders on, so the list reloads whenever it comes back into view.
  const query = useInfiniteQuery({ ...orderListQuery, staleTime: 0, subscribed: useIsFocused() });
  return (
    <Screen title={t('orders.title')} scroll={false}>
      <PagedList
        query={query}
        renderItem={(order) => <OrderTile order={order} />}
        empty={{
          icon: 'package',
          title: t('orders.empty.title'),
          message: t('orders.empty.message'),
          action: { label: t('cart.browse'), onPress: () => router.dismissTo('/shop') },
        }}
      />
    </Screen>
  );
}

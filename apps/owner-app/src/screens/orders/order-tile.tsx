import { indiaDate } from '@pet-clinic/contracts/india-time';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { Order } from '@pet-clinic/contracts/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderBadge } from './order-badge';
import { ProductPicture } from '@/components/shop/product-picture';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';
import { dateText } from '@/i18n/time-text';

export function OrderTile({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [first, ...others] = order.lines;
  const name = first?.name ?? '';
  const title = others.length > 0 ? t('orders.andMore', { name, count: others.length }) : name;
  const subtitle = `${order.reference} · ${dateText(indiaDate(order.createdAt))}`;
  const total = rupeeText(order.totalPaise);
  return (
    <Card
      rows
      label={[title, subtitle, total, t(`orders.status.${order.status}`)].join(', ')}
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <ListRow
        leading={<ProductPicture imageKey={first?.image} size={56} />}
        title={title}
        subtitle={subtitle}
      />
      <Divider />
      <View style={styles.foot}>
        <Text variant="strong">{total}</Text>
        <OrderBadge status={order.status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    justifyContent: 'space-between',
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});

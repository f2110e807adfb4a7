import { rupeeText } from '@pet-clinic/contracts/money';
import type { Order } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderBill } from '@/components/orders/order-bill';
import { ProductPicture } from '@/components/shop/product-picture';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';

export function OrderReceipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionTitle title={t('orders.items')} />
      <View>
        {order.lines.map(({ sku, image, name, label, qty, unitPaise }) => (
          <ListRow
            key={sku}
            leading={<ProductPicture imageKey={image} size={48} />}
            title={name}
            subtitle={t('orders.each', { label, count: qty, price: rupeeText(unitPaise) })}
          />
        ))}
      </View>
      <OrderBill
        totals={order}
        totalLabel={order.paymentState === 'paid' ? t('orders.bill.paid') : undefined}
      />
    </Card>
  );
}

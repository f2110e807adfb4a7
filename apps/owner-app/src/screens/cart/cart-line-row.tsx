import { rupeeText } from '@pet-clinic/contracts/money';
import { MAX_LINE_QTY, type ShopQuote } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddToCart } from '@/components/cart/add-to-cart';
import { ProductPicture } from '@/components/shop/product-picture';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CartEntry } from '@/context/cart';
import { space } from '@/design/tokens';

interface Props {
  entry: CartEntry;
  /** Missing until the quote arrives, and offline. */
  priced?: ShopQuote['lines'][number];
}

export function CartLineRow({ entry: { sku, name, qty }, priced }: Props): ReactElement {
  const { t } = useTranslation();
  const stock = priced?.available ?? MAX_LINE_QTY;
  return (
    <View>
      <ListRow
        leading={<ProductPicture imageKey={priced?.image} size={56} />}
        title={priced?.name ?? name}
        subtitle={priced && `${priced.label} · ${rupeeText(priced.unitPaise)}`}
      />
      <View style={styles.foot}>
        <View style={styles.amount}>
          {priced && <Text variant="strong">{rupeeText(priced.unitPaise * qty)}</Text>}
          {stock <= qty && stock < MAX_LINE_QTY && (
            <Text variant="caption" color="warning">
              {t('cart.onlyLeft', { count: stock })}
            </Text>
          )}
        </View>
        <View style={styles.stepper}>
          <AddToCart sku={sku} name={name} stock={stock} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  amount: { flex: 1 },
  stepper: { minWidth: 128 },
});

import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddVariant } from './add-variant';
import { ProductFacts } from './product-facts';
import { CartBar } from '@/components/cart/cart-bar';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { useCartSize } from '@/context/cart';
import { space } from '@/design/tokens';
import { useProduct } from '@/services/products';

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProduct(id);
  const [chosenSku, choose] = useState<string>();
  const hasCart = useCartSize() > 0;
  const product = query.data;
  const variants = product?.variants ?? [];
  const variant =
    variants.find(({ sku }) => sku === chosenSku) ?? variants.find(({ stock }) => stock > 0) ?? variants[0];

  return (
    <Screen
      title={product?.brand ?? t('shop.product.title')}
      onRefresh={query.refetch}
      footer={
        product &&
        variant && (
          <View style={styles.actions}>
            <View style={styles.add}>
              <AddVariant product={product} variant={variant} />
            </View>
            {hasCart && (
              <View style={styles.cart}>
                <CartBar />
              </View>
            )}
          </View>
        )
      }
    >
      <QueryView
        query={query}
        empty={{
          icon: 'shop',
          title: t('shop.product.gone.title'),
          message: t('shop.product.gone.message'),
          action: { label: t('shop.product.gone.action'), onPress: () => router.dismissTo('/shop') },
        }}
      >
        {(shown) => variant && <ProductFacts product={shown} variant={variant} onChoose={choose} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  add: { flexGrow: 1, flexBasis: 120 },
  cart: { flexGrow: 1, gap: space.sm },
});

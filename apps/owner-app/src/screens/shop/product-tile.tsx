import type { Product } from '@pet-clinic/contracts/catalogue';
import { rupeeText } from '@pet-clinic/contracts/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddVariant } from './add-variant';
import { VariantPrice } from './variant-price';
import { ProductPicture } from '@/components/shop/product-picture';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/design/tokens';

/** Offers the cheapest pack, whose price is the one that lists sort and filter by. */
export function ProductTile({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const { id, name, brand, images, variants } = product;
  const [cheapest, ...others] = variants;
  if (!cheapest) return null;
  const open = (): void => router.push({ pathname: '/shop/products/[id]', params: { id } });
  const { label, pricePaise, stock } = cheapest;

  return (
    <Card style={styles.tile}>
      <Touchable
        role="link"
        label={[brand, name, label, rupeeText(pricePaise)].join(', ')}
        onPress={open}
        style={styles.opener}
      >
        <ProductPicture imageKey={images[0]} />
        <View style={styles.words}>
          <Text variant="caption" color="primary" numberOfLines={1}>
            {brand}
          </Text>
          <Text variant="label" numberOfLines={4} style={styles.name}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {others.length > 0 ? t('shop.moreSizes', { label, count: others.length }) : label}
          </Text>
          <VariantPrice variant={cheapest} />
        </View>
      </Touchable>
      {stock === 0 && others.some((other) => other.stock > 0) ? (
        <Button
          compact
          variant="tonal"
          label={t('shop.otherSizes')}
          accessibilityLabel={t('shop.otherSizesOf', { name })}
          onPress={open}
        />
      ) : (
        <AddVariant product={product} variant={cheapest} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm, padding: space.sm },
  opener: { flexGrow: 1, gap: space.sm },
  words: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.xs },
  name: { flexGrow: 1 },
});

import { LIFE_STAGES, type Product, PRODUCT_CATEGORIES, type Variant } from '@pet-clinic/contracts/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductGallery } from './product-gallery';
import { VariantPrice } from './variant-price';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';

const FEW_UNITS = 5;

interface Props {
  product: Product;
  variant: Variant;
  onChoose: (sku: string) => void;
}

export function ProductFacts({ product, variant, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { stock } = variant;
  const [stockWord, stockTint] =
    stock === 0
      ? (['soldOut', 'danger'] as const)
      : stock <= FEW_UNITS
        ? (['fewLeft', 'warning'] as const)
        : (['inStock', 'success'] as const);
  const stage = LIFE_STAGES.find((each) => each === product.lifeStage);
  const category = PRODUCT_CATEGORIES.find((each) => each === product.category);
  const suits = [
    category ? t(`shop.category.${category}`) : product.category,
    ...product.species.map((each) => t(`shop.species.${each}`)),
    stage ? t(`shop.lifeStage.${stage}`) : product.lifeStage,
  ];

  return (
    <>
      <ProductGallery images={product.images} />
      <View style={styles.group}>
        <Text variant="title" heading={2}>
          {product.name}
        </Text>
        <Text variant="small" color="muted">
          {suits.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Card>
        <View style={styles.group}>
          <VariantPrice inFull variant={variant} />
          <View style={styles.row}>
            <Text variant="small" color="muted">
              {t('shop.product.taxIncluded')}
            </Text>
            <Badge tint={stockTint} label={t(`shop.product.${stockWord}`, { count: stock })} />
          </View>
        </View>
        <View>
          <Text variant="label">{t('shop.product.packSize')}</Text>
          <ChipRow wrap>
            {product.variants.map(({ sku, label }) => (
              <Chip key={sku} label={label} selected={sku === variant.sku} onPress={() => onChoose(sku)} />
            ))}
          </ChipRow>
        </View>
      </Card>
      {product.description ? (
        <View style={styles.group}>
          <SectionTitle title={t('shop.product.about')} />
          <Text color="muted">{product.description}</Text>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});

import { PRODUCT_CATEGORIES, type ProductCategory } from '@pet-clinic/contracts/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openListing } from './shop-filters';
import { Card } from '@/components/ui/card';
import { RoundIcon } from '@/components/ui/round-icon';
import { Text } from '@/components/ui/text';
import { space, type Tint } from '@/design/tokens';

const MIN_TILE_WIDTH = 84;

const TINTS: Record<ProductCategory, Tint> = {
  food: 'primary',
  treats: 'warning',
  accessories: 'success',
  medicine: 'danger',
  wellness: 'success',
  supplies: 'primary',
};

export function CategoryTiles(): ReactElement {
  const { t } = useTranslation();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {PRODUCT_CATEGORIES.map((category) => (
        <Card
          key={category}
          label={t(`shop.category.${category}`)}
          onPress={() => openListing({ category })}
          style={[styles.tile, { minWidth }]}
        >
          <RoundIcon name={category} tint={TINTS[category]} />
          <Text variant="caption" centered>
            {t(`shop.category.${category}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});

import type { Collection } from '@pet-clinic/contracts/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProductTile } from './product-tile';
import { openListing } from './shop-filters';
import { ChipRow } from '@/components/ui/chip-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';

const TILE_WIDTH = 156;

export function CollectionRail({ id, name, description, products }: Collection): ReactElement {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  // Tiles widen with the text, but the next one always shows its edge.
  const width = Math.min(TILE_WIDTH * screen.fontScale, screen.width * 0.75);
  return (
    <View>
      <SectionTitle
        title={name}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('shop.seeAllOf', { name }),
          onPress: () => openListing({ collection: id }),
        }}
      />
      {description ? (
        <Text variant="small" color="muted">
          {description}
        </Text>
      ) : null}
      <ChipRow>
        {products.map((product) => (
          <View key={product.id} style={[styles.place, { width }]}>
            <ProductTile product={product} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingVertical: space.md } });

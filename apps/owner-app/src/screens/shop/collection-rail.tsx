import type { Collection } from '@pet-clinic/contracts/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductTile } from './product-tile';
import { openListing } from './shop-filters';
import { ChipRow } from '@/components/ui/chip-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';

export function CollectionRail({ id, name, description, products }: Collection): ReactElement {
  const { t } = useTranslation();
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
          <View key={product.id} style={styles.place}>
            <ProductTile product={product} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ place: { width: 156, paddingVertical: space.md } });

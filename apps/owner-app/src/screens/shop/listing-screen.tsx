import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListingControls } from './listing-controls';
import { ProductTile } from './product-tile';
import { shopFiltersSchema, toProductFilters } from './shop-filters';
import { CartBar } from '@/components/cart/cart-bar';
import { PagedList } from '@/components/foundation/paged-list';
import type { PlaceholderProps } from '@/components/foundation/placeholder';
import { Screen } from '@/components/foundation/screen';
import { useCartSize } from '@/context/cart';
import { MAX_CONTENT_WIDTH } from '@/design/tokens';
import { useCollections, useProducts } from '@/services/products';

const MIN_COLUMN_WIDTH = 140;
const MAX_COLUMNS = 4;

export function ListingScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = shopFiltersSchema.parse(useLocalSearchParams());
  const products = useProducts(toProductFilters(filters));
  const collection = useCollections().data?.find(({ id }) => id === filters.collection);
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale));

  const isFiltered = Object.values({ ...filters, sort: undefined }).some(Boolean);
  const empty: PlaceholderProps = isFiltered
    ? {
        icon: 'search',
        title: t('shop.noMatch.title'),
        message: t('shop.noMatch.message'),
        action: { label: t('shop.noMatch.action'), onPress: () => router.replace('/shop/products') },
      }
    : { icon: 'shop', title: t('shop.bare.title'), message: t('shop.bare.message') };
  const plainTitle = filters.category
    ? t(`shop.category.${filters.category}`)
    : t(filters.q ? 'shop.results' : 'shop.products');

  return (
    <Screen
      scroll={false}
      title={collection?.name ?? plainTitle}
      pinned={<ListingControls filters={filters} onChange={(change) => router.setParams(change)} />}
      footer={useCartSize() > 0 && <CartBar />}
    >
      <PagedList
        // Another choice starts from the top.
        key={JSON.stringify(filters)}
        query={products}
        columns={Math.max(1, Math.min(fitting, MAX_COLUMNS))}
        renderItem={(product) => <ProductTile product={product} />}
        empty={empty}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTiles } from './category-tiles';
import { CollectionRail } from './collection-rail';
import { FilterChips } from './filter-chips';
import { openListing } from './shop-filters';
import { CartBar } from '@/components/cart/cart-bar';
import { DeliveryBanner } from '@/components/cart/delivery-banner';
import { NoCheckoutNotice } from '@/components/cart/no-checkout-notice';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { ChipRow } from '@/components/ui/chip-row';
import { IconButton } from '@/components/ui/icon-button';
import { SearchBox } from '@/components/ui/search-box';
import { SectionTitle } from '@/components/ui/section-title';
import { useCartSize } from '@/context/cart';
import { useLacksOnlinePayment } from '@/services/config';
import { useCollections } from '@/services/products';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const collections = useCollections();
  const lacksPayment = useLacksOnlinePayment();
  const [text, setText] = useState('');
  const search = (): void => {
    openListing(text.trim() ? { q: text } : {});
    setText('');
  };

  return (
    <Screen
      isTab
      title={t('common.tabs.shop')}
      actions={<IconButton icon="package" label={t('shop.orders')} onPress={() => router.push('/orders')} />}
      pinned={<SearchBox label={t('shop.search')} value={text} onChange={setText} onSubmit={search} />}
      footer={useCartSize() > 0 && <CartBar />}
      onRefresh={collections.refetch}
    >
      <ChipRow>
        <FilterChips filters={{}} onChange={openListing} />
      </ChipRow>
      {lacksPayment && <NoCheckoutNotice />}
      <DeliveryBanner />
      <SectionTitle
        title={t('shop.categories')}
        action={{ label: t('shop.allProducts'), onPress: () => openListing({}) }}
      />
      <CategoryTiles />
      <QueryView query={collections}>
        {(items) => items.map((collection) => <CollectionRail key={collection.id} {...collection} />)}
      </QueryView>
    </Screen>
  );
}

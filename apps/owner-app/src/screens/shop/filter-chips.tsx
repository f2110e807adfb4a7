import { LIFE_STAGES } from '@pet-clinic/contracts/catalogue';
import { rupeeText } from '@pet-clinic/contracts/money';
import { SPECIES } from '@pet-clinic/contracts/pets';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FilterChange, PRICE_BANDS, type ShopFilters } from './shop-filters';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Chip } from '@/components/ui/chip';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { useBrands } from '@/services/products';

const FILTERS = ['species', 'brand', 'price', 'lifeStage'] as const;

interface Props {
  filters: ShopFilters;
  onChange: (change: FilterChange) => void;
}

export function FilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { species, category, brand } = filters;
  // Read here, as a query redraws only for fields that were read, and the sheet is closed while it loads.
  const { data, error, isFetching, refetch } = useBrands({ species, category });
  const onSale = data?.map(({ name }) => name) ?? [];
  // The chosen brand must stay on its chip, even when the other filters leave it nothing.
  const brands = brand && !onSale.includes(brand) ? [brand, ...onSale] : onSale;
  // The filter that opened the screen leads, where it is seen without scrolling. Later ones stay put.
  const [order] = useState(() => [...new Set([...FILTERS.filter((name) => filters[name]), ...FILTERS])]);

  const chips = {
    species: SPECIES.map((each) => (
      <Chip
        key={each}
        label={t(`shop.species.${each}`)}
        selected={each === species}
        onPress={() => onChange({ species: each === species ? undefined : each })}
      />
    )),
    brand: (
      <ChoiceChip
        title={t('shop.filter.brand')}
        anyLabel={t('shop.filter.anyBrand')}
        options={brands.map((name) => ({ value: name, title: name }))}
        value={brand}
        onChange={(value) => onChange({ brand: value })}
      >
        {!data && <QueryFallback query={{ error, isFetching, refetch }} skeletonRows={2} />}
      </ChoiceChip>
    ),
    price: (
      <ChoiceChip
        title={t('shop.filter.price')}
        anyLabel={t('shop.filter.anyPrice')}
        options={PRICE_BANDS.map(({ name, from = 0, to = 0 }) => ({
          value: name,
          title: t(`shop.filter.${!from ? 'under' : to ? 'between' : 'from'}`, {
            from: rupeeText(from),
            to: rupeeText(to),
          }),
        }))}
        value={filters.price}
        onChange={(price) => onChange({ price })}
      />
    ),
    lifeStage: (
      <ChoiceChip
        title={t('shop.filter.lifeStage')}
        anyLabel={t('shop.filter.anyLifeStage')}
        options={LIFE_STAGES.map((stage) => ({ value: stage, title: t(`shop.lifeStage.${stage}`) }))}
        value={filters.lifeStage}
        onChange={(lifeStage) => onChange({ lifeStage })}
      />
    ),
  };
  return (
    <>
      {order.map((name) => (
        <Fragment key={name}>{chips[name]}</Fragment>
      ))}
    </>
  );
}

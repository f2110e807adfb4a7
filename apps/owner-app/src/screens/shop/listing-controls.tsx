import { PRODUCT_CATEGORIES, PRODUCT_SORTS } from '@pet-clinic/contracts/catalogue';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from './filter-chips';
import type { FilterChange, ShopFilters } from './shop-filters';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { SearchBox } from '@/components/ui/search-box';

interface Props {
  filters: ShopFilters;
  onChange: (change: FilterChange) => void;
}

export function ListingControls({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(filters.q ?? '');
  // The category that opened the screen leads the rail, where it is seen without scrolling.
  const [categories] = useState(() => [...new Set([filters.category ?? [], PRODUCT_CATEGORIES].flat())]);
  const type = (typed: string): void => {
    setText(typed);
    if (typed === '') onChange({ q: undefined });
  };

  return (
    <>
      <SearchBox
        label={t('shop.search')}
        value={text}
        onChange={type}
        onSubmit={() => onChange({ q: text.trim() || undefined })}
      />
      <ChipRow>
        <Chip
          label={t('common.all')}
          selected={!filters.category}
          onPress={() => onChange({ category: undefined })}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            icon={category}
            label={t(`shop.category.${category}`)}
            selected={category === filters.category}
            onPress={() => onChange({ category })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <ChoiceChip
          title={t('shop.sort.title')}
          anyLabel={t('shop.sort.relevance')}
          options={PRODUCT_SORTS.filter((sort) => sort !== 'relevance').map((sort) => ({
            value: sort,
            title: t(`shop.sort.${sort}`),
          }))}
          value={filters.sort}
          onChange={(sort) => onChange({ sort })}
        />
        <FilterChips filters={filters} onChange={onChange} />
      </ChipRow>
    </>
  );
}

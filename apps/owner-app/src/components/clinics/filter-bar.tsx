import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClinicFilters } from './clinic-search';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { SearchBox } from '@/components/ui/search-box';
import { space } from '@/design/tokens';

interface Props {
  filters: ClinicFilters;
  cities: string[];
  canSortBySoonest: boolean;
  onChange: (filters: ClinicFilters) => void;
  /** Chips that lead the row. */
  children?: ReactNode;
}

export function FilterBar({ filters, cities, canSortBySoonest, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const toggle = (name: 'openNow' | 'allHours' | 'soonestFirst', label: string): ReactElement => (
    <Chip
      label={label}
      selected={filters[name] === true}
      onPress={() => onChange({ ...filters, [name]: !filters[name] })}
    />
  );
  return (
    <View style={styles.bar}>
      <SearchBox
        label={t('clinics.search')}
        value={filters.text}
        onChange={(text) => onChange({ ...filters, text })}
      />
      <ChipRow>
        {children}
        {canSortBySoonest && toggle('soonestFirst', t('clinics.filter.soonest'))}
        {toggle('openNow', t('clinics.filter.openNow'))}
        {toggle('allHours', t('clinics.filter.allHours'))}
        <ChoiceChip
          title={t('clinics.filter.city')}
          anyLabel={t('clinics.filter.anyCity')}
          options={cities.map((city) => ({ value: city, title: city }))}
          value={filters.city}
          onChange={(city) => onChange({ ...filters, city })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm } });

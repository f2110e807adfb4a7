import type { ServiceCategory, ServiceItem } from '@pet-clinic/contracts/clinics';
import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { citiesOf } from './clinic-facts';
import { ClinicRow } from './clinic-row';
import { arrangeClinics, NO_FILTERS, passesFilters } from './clinic-search';
import { FilterBar } from './filter-bar';
import { LocationNotice } from './location-notice';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { ScrollBody } from '@/components/foundation/scroll-body';
import { Notice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { useNow } from '@/hooks/use-now';
import { useWhereabouts } from '@/hooks/use-whereabouts';
import { earliestStartsQuery } from '@/services/availability';
import { useClinics } from '@/services/clinics';
import { useOwner } from '@/services/profile';

interface Props {
  /** Keeps the clinics that offer it, and shows each one's earliest start. */
  service?: ServiceItem;
  category?: ServiceCategory;
  lastUsedClinicId?: string;
  header?: ReactElement;
  /** A filter that the screen owns. */
  extraFilter?: { chip: ReactElement; clear: () => void };
  onChoose: (clinicId: string, start?: string) => void;
}

/** The list of the finder, booking and rescheduling. It scrolls by itself, inside `<Screen scroll={false}>`. */
export function ClinicList({
  service,
  category,
  lastUsedClinicId,
  header,
  extraFilter,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const clinics = useClinics();
  const homeCity = useOwner().data?.city ?? undefined;
  const { position } = useWhereabouts();
  const earliest = useQuery({ ...earliestStartsQuery(service?.id ?? ''), enabled: service !== undefined });
  const [filters, setFilters] = useState(NO_FILTERS);

  if (!clinics.data)
    return (
      <ScrollBody>
        {header}
        <QueryFallback query={clinics} />
      </ScrollBody>
    );

  const wanted = service?.category ?? category;
  const offering = clinics.data.filter((clinic) => !wanted || clinic.services.includes(wanted));
  const matching = offering.filter((clinic) => passesFilters(clinic, filters, now));
  const starts = earliest.data && new Map(earliest.data.map(({ clinicId, start }) => [clinicId, start]));
  const groups = arrangeClinics(matching, {
    position,
    homeCity,
    starts: filters.soonestFirst ? starts : undefined,
  });
  const showAll = (): void => {
    setFilters(NO_FILTERS);
    extraFilter?.clear();
  };

  return (
    <ScrollBody onRefresh={() => Promise.all([clinics.refetch(), service && earliest.refetch()])}>
      {header}
      <FilterBar
        filters={filters}
        cities={citiesOf(clinics.data, homeCity)}
        canSortBySoonest={service !== undefined}
        onChange={setFilters}
      >
        {extraFilter?.chip}
      </FilterBar>
      <LocationNotice clinics={clinics.data} />
      {earliest.isError && !starts && <Notice tint="warning" message={t('clinics.startsFailed')} />}
      {offering.length === 0 && (
        <Placeholder icon="clinic" title={t('clinics.empty.title')} message={t('clinics.empty.message')} />
      )}
      {offering.length > 0 && matching.length === 0 && (
        <Placeholder
          icon="search"
          title={t('clinics.none.title')}
          message={t('clinics.none.message')}
          action={{ label: t('clinics.none.action'), onPress: showAll }}
        />
      )}
      {groups.map(({ city, members }) => (
        <Fragment key={city ?? 'nearest'}>
          {city ? <SectionTitle title={city} /> : null}
          {members.map((clinic) => (
            <ClinicRow
              key={clinic.id}
              clinic={clinic}
              now={now}
              position={position}
              starts={starts}
              isLoadingStarts={earliest.isLoading}
              isLastUsed={clinic.id === lastUsedClinicId}
              onChoose={onChoose}
            />
          ))}
        </Fragment>
      ))}
    </ScrollBody>
  );
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceCard } from './invoice-card';
import { PagedList } from '@/components/foundation/paged-list';
import { Screen } from '@/components/foundation/screen';
import { invoiceListQuery } from '@/services/invoices';

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  // Clinics issue and settle invoices too, so the list reloads whenever it comes into view.
  const invoices = useInfiniteQuery({ ...invoiceListQuery, staleTime: 0, subscribed: useIsFocused() });
  return (
    <Screen scroll={false} title={t('invoices.title')}>
      <PagedList
        query={invoices}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        empty={{ icon: 'invoice', title: t('invoices.empty.title'), message: t('invoices.empty.message') }}
      />
    </Screen>
  );
}

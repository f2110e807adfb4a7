import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceDetail } from './invoice-detail';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { useInvoice } from '@/services/invoices';

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInvoice(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <InvoiceDetail invoice={query.data} />;
  return (
    <Screen title={t('invoices.one')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

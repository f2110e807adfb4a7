import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceDetail } from './invoice-detail';
import { QueryScreen } from '@/components/foundation/query-screen';
import { useInvoice } from '@/services/invoices';

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInvoice(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('invoices.one')} query={query}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryScreen>
  );
}

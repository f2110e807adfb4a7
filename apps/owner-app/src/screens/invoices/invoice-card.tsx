import type { Invoice } from '@pet-clinic/contracts/invoices';
import { rupeeText } from '@pet-clinic/contracts/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { issueDateText } from './invoice-facts';
import { InvoiceSummary } from './invoice-summary';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const amount = rupeeText(invoice.totalPaise);
  const subject = invoice.clinicName ?? invoice.lines[0]?.desc;
  const label = [
    t(`invoices.source.${invoice.sourceType}`),
    issueDateText(invoice),
    subject,
    amount,
    t(`invoices.status.${invoice.status}`),
  ].join(', ');
  return (
    <Card label={label} onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <InvoiceSummary invoice={invoice} amount={amount} />
      <Text variant="small" color="muted" numberOfLines={1}>
        {subject}
      </Text>
    </Card>
  );
}

import type { Invoice } from '@pet-clinic/contracts/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceNotices } from './invoice-notices';
import { InvoiceSummary } from './invoice-summary';
import { useInvoicePayment } from './use-invoice-payment';
import { Screen } from '@/components/foundation/screen';
import { PayButton } from '@/components/payments/pay-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { PriceBreakdown } from '@/components/ui/price-breakdown';
import { Text } from '@/components/ui/text';
import { failureText } from '@/services/api/failure';
import { refreshQueries } from '@/services/api/query-client';
import { useLacksOnlinePayment } from '@/services/config';
import { INVOICES_KEY, useShareInvoicePdf } from '@/services/invoices';

export function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { number, status, paidVia, clinicName, billedTo, totalPaise } = invoice;
  const payment = useInvoicePayment(invoice);
  const download = useShareInvoicePdf(invoice);
  const isCounterOnly = useLacksOnlinePayment();
  const canPay = status === 'unpaid' && !isCounterOnly;
  const parties = [clinicName, billedTo && t('invoices.billedTo', { name: billedTo })].filter(Boolean);

  return (
    <Screen
      title={t('invoices.one')}
      subtitle={t('invoices.number', { number })}
      onRefresh={() => refreshQueries(INVOICES_KEY)}
      footer={
        <>
          {download.isError && (
            <Notice
              tint="danger"
              title={t('invoices.downloadFailed')}
              message={failureText(download.error)}
            />
          )}
          {canPay && <PayButton payment={payment} amountPaise={totalPaise} label={t('invoices.payNow')} />}
          <Button
            variant={canPay ? 'outline' : 'primary'}
            icon="download"
            label={t('invoices.download')}
            busy={download.isPending}
            needsNetwork
            onPress={download.mutate}
          />
        </>
      }
    >
      <InvoiceNotices invoice={invoice} payment={payment} />
      {status === 'unpaid' && isCounterOnly && clinicName !== null && (
        <Notice
          title={t('invoices.atCounter.title')}
          message={t('invoices.atCounter.message', { number, clinic: clinicName })}
        />
      )}
      <Card>
        <InvoiceSummary invoice={invoice} />
        {parties.length > 0 && (
          <Text variant="small" color="muted">
            {parties.join('\n')}
          </Text>
        )}
      </Card>
      <Card>
        <PriceBreakdown
          lines={invoice.lines.map(({ desc, qty, amountPaise }) => ({
            label: qty > 1 ? `${desc} ${t('invoices.times', { count: qty })}` : desc,
            paise: amountPaise,
          }))}
          totalPaise={totalPaise}
          totalLabel={status === 'paid' && paidVia ? t(`invoices.paidVia.${paidVia}`) : undefined}
        />
      </Card>
    </Screen>
  );
}

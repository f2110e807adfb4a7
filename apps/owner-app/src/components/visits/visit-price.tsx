import type { VisitQuote } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { PriceBreakdown } from '@/components/ui/price-breakdown';

interface Props {
  serviceName: string;
  quote: VisitQuote;
  totalLabel?: string;
}

export function VisitPrice({ serviceName, quote, totalLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const discount =
    quote.discountPaise > 0 ? [{ label: t('visits.memberDiscount'), paise: -quote.discountPaise }] : [];
  return (
    <Card>
      <PriceBreakdown
        lines={[{ label: serviceName, paise: quote.pricePaise }, ...discount]}
        totalPaise={quote.amountPaise}
        totalLabel={totalLabel}
      />
    </Card>
  );
}

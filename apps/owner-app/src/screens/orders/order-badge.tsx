import type { Order } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const TINTS = {
  pending_payment: 'warning',
  placed: 'primary',
  packed: 'primary',
  out_for_delivery: 'primary',
  delivered: 'success',
  cancelled: 'danger',
} as const;

export function OrderBadge({ status }: { status: Order['status'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge tint={TINTS[status]} label={t(`orders.status.${status}`)} />;
}

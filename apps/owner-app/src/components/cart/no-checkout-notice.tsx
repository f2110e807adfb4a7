import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function NoCheckoutNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tint="warning" title={t('cart.unavailable.title')} message={t('cart.unavailable.message')} />
  );
}

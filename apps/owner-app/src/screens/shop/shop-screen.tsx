import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/foundation/screen';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.shop')} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/foundation/screen';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}

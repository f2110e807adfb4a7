import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

/** `place` is a pincode or a city. */
export function UnservedNotice({ place, children }: { place: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tint="warning"
      icon="locationOff"
      role="alert"
      title={t('cart.unserved.title')}
      message={t('cart.unserved.message', { place })}
    >
      {children}
    </Notice>
  );
}

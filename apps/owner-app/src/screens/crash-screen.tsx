import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/foundation/placeholder';
import { Screen } from '@/components/foundation/screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <Placeholder
        icon="error"
        tint="danger"
        title={t('common.failure.title')}
        message={t('common.failure.unknown')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/foundation/placeholder';
import { Screen } from '@/components/foundation/screen';

export function UnknownPageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <Placeholder
        icon="search"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameAndCityForm } from '@/components/profile/name-and-city-form';
import { Button } from '@/components/ui/button';
import { signOut } from '@/services/session';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NameAndCityForm
      title={t('signIn.welcome.title')}
      subtitle={t('signIn.welcome.subtitle')}
      onBack={null}
      submitLabel={t('common.continue')}
    >
      <Button variant="plain" label={t('signIn.welcome.otherNumber')} onPress={signOut} />
    </NameAndCityForm>
  );
}

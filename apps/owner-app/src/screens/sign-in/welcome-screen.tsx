import { zodResolver } from '@hookform/resolvers/zod';
import { nameAndCitySchema } from '@pet-clinic/contracts/identity';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormChips } from '@/components/ui/form-chips';
import { FormText } from '@/components/ui/form-text';
import { useServerConfig } from '@/services/config';
import { useUpdateOwner } from '@/services/profile';
import { signOut } from '@/services/session';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const config = useServerConfig();
  const update = useUpdateOwner();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameAndCitySchema),
    defaultValues: { name: '', city: '' },
  });

  return (
    <Screen
      title={t('signIn.welcome.title')}
      subtitle={t('signIn.welcome.subtitle')}
      onBack={null}
      footer={
        <>
          <FailureNotice error={update.error} />
          <Button
            label={t('common.continue')}
            busy={update.isPending}
            needsNetwork
            onPress={handleSubmit((details) => update.mutate(details))}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('signIn.welcome.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <QueryView query={config} skeletonRows={1}>
        {({ cities }) => (
          <FormChips
            control={control}
            name="city"
            label={t('signIn.welcome.city')}
            hint={t('signIn.welcome.cityHint')}
            options={cities.map((city) => ({ value: city, label: city }))}
          />
        )}
      </QueryView>
      <Button variant="plain" label={t('signIn.welcome.otherNumber')} onPress={signOut} />
    </Screen>
  );
}

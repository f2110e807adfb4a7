import { zodResolver } from '@hookform/resolvers/zod';
import { nameAndCitySchema, type Owner } from '@pet-clinic/contracts/identity';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import type { TitleBarProps } from '@/components/foundation/title-bar';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormChips } from '@/components/ui/form-chips';
import { FormText } from '@/components/ui/form-text';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { useServerConfig } from '@/services/config';
import { useUpdateOwner } from '@/services/profile';

interface Props extends TitleBarProps {
  /** Left out for a new account, which has nothing to edit yet. */
  owner?: Owner;
  submitLabel: string;
  onSaved?: () => void;
  children?: ReactNode;
}

export function NameAndCityForm({ owner, submitLabel, onSaved, children, ...titleBar }: Props): ReactElement {
  const { t } = useTranslation();
  const config = useServerConfig();
  const update = useUpdateOwner();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameAndCitySchema),
    defaultValues: { name: owner?.name ?? '', city: owner?.city ?? '' },
  });

  return (
    <Screen
      {...titleBar}
      footer={
        <>
          <FailureNotice error={update.error} />
          <Button
            label={submitLabel}
            busy={update.isPending}
            needsNetwork
            onPress={handleSubmit((details) => update.mutate(details, { onSuccess: onSaved }))}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <QueryView query={config} skeletonRows={1}>
        {({ cities }) => (
          <FormChips
            control={control}
            name="city"
            label={t('account.city')}
            hint={t('account.cityHint')}
            options={cities.map((city) => ({ value: city, label: city }))}
          />
        )}
      </QueryView>
      {children}
      {owner && <LeaveGuard when={formState.isDirty && !update.isPending && !update.isSuccess} />}
    </Screen>
  );
}

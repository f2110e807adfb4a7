import { zodResolver } from '@hookform/resolvers/zod';
import { type Address, newAddressSchema, pincodeSchema } from '@pet-clinic/contracts/delivery';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnservedNotice } from '@/components/cart/unserved-notice';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormText } from '@/components/ui/form-text';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { useAddressList, useSaveAddress } from '@/services/addresses';
import { useDeliveryOffer } from '@/services/delivery';
import { useOwner } from '@/services/profile';

interface Props {
  /** Left out for a new one. */
  address?: Address;
  onSaved: (address: Address) => void;
  /** The owner is already being asked about deleting it, so leaving needs no second question. */
  isDiscarding?: boolean;
  children?: ReactNode;
}

export function AddressForm({ address, onSaved, isDiscarding, children }: Props): ReactElement {
  const { t } = useTranslation();
  const save = useSaveAddress(address?.id);
  const ownCity = useOwner().data?.city ?? '';
  const home = t('addresses.home');
  const hasHome = useAddressList().data?.some(({ label }) => label === home);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newAddressSchema),
    defaultValues: address ?? { label: hasHome ? '' : home, line1: '', pincode: '', city: ownCity },
  });
  const pincode = pincodeSchema.safeParse(useWatch({ control, name: 'pincode' })).data;
  const offer = useDeliveryOffer(pincode).data;

  return (
    <Screen
      title={t(address ? 'addresses.edit' : 'addresses.add')}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t('addresses.save')}
            busy={save.isPending}
            needsNetwork
            onPress={handleSubmit((details) => save.mutate(details, { onSuccess: onSaved }))}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="line1"
        label={t('addresses.line1')}
        multiline
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="pincode"
        label={t('addresses.pincode')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      {pincode && offer?.served === false ? <UnservedNotice place={pincode} /> : null}
      <FormText control={control} name="city" label={t('addresses.city')} autoCapitalize="words" />
      <FormText
        control={control}
        name="label"
        label={t('addresses.label')}
        hint={t('addresses.labelHint')}
        autoCapitalize="words"
      />
      {children}
      <LeaveGuard when={formState.isDirty && !save.isPending && !save.isSuccess && !isDiscarding} />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressForm } from './address-form';
import { Dialog } from '@/components/foundation/dialog';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { leaveScreen } from '@/components/foundation/title-bar';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useAddressList, useDeleteAddress } from '@/services/addresses';

export function EditAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useAddressList();
  const remove = useDeleteAddress(id);
  const { ask, dialog } = useConfirmation(remove, leaveScreen);
  const address = list.data?.find((saved) => saved.id === id);

  if (!address) {
    return (
      <Screen title={t('addresses.edit')}>
        <QueryView query={list}>
          {() =>
            remove.isIdle && (
              <Placeholder
                icon="address"
                title={t('addresses.missing.title')}
                message={t('addresses.missing.message')}
              />
            )
          }
        </QueryView>
      </Screen>
    );
  }
  return (
    <AddressForm address={address} onSaved={leaveScreen} isDiscarding={dialog.visible}>
      <Button
        variant="dangerOutline"
        icon="delete"
        label={t('addresses.remove.action')}
        needsNetwork
        onPress={ask}
      />
      <Dialog
        {...dialog}
        title={t('addresses.remove.title', { label: address.label })}
        message={t('addresses.remove.message')}
        confirmLabel={t('common.delete')}
      />
    </AddressForm>
  );
}

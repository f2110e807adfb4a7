import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetForm } from './pet-form';
import { WithPet } from './with-pet';
import { Dialog } from '@/components/foundation/dialog';
import { leaveScreen } from '@/components/foundation/title-bar';
import { Button } from '@/components/ui/button';
import { CallClinicButton } from '@/components/visits/call-clinic-button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { RequestFailure } from '@/services/api/failure';
import { useDeletePet } from '@/services/pets';

export function EditPetScreen(): ReactElement {
  const { t } = useTranslation();
  const remove = useDeletePet(useLocalSearchParams<{ id: string }>().id);
  const { ask, dialog } = useConfirmation(remove, () => router.dismissTo('/'));
  const clinicPhone = remove.error instanceof RequestFailure ? remove.error.problem?.clinicPhone : undefined;

  return (
    <WithPet>
      {(pet) => (
        <PetForm
          title={t('pets.editTitle', { name: pet.name })}
          pet={pet}
          onSaved={leaveScreen}
          isDiscarding={dialog.visible}
        >
          <Button
            variant="dangerOutline"
            icon="delete"
            label={t('pets.remove.action')}
            needsNetwork
            onPress={ask}
          />
          <Dialog
            {...dialog}
            title={t('pets.remove.title', { name: pet.name })}
            message={t('pets.remove.message', { name: pet.name })}
            confirmLabel={t('common.delete')}
            cancelLabel={t('pets.remove.keep', { name: pet.name })}
          >
            {typeof clinicPhone === 'string' && <CallClinicButton phone={clinicPhone} />}
          </Dialog>
        </PetForm>
      )}
    </WithPet>
  );
}

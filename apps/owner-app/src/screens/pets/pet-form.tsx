import { zodResolver } from '@hookform/resolvers/zod';
import { indiaDate } from '@pet-clinic/contracts/india-time';
import { type NewPet, newPetSchema, type Pet, SEXES, SPECIES } from '@pet-clinic/contracts/pets';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { BREEDS } from './breeds';
import { PetPhotoField } from './pet-photo-field';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormChips } from '@/components/ui/form-chips';
import { FormDate } from '@/components/ui/form-date';
import { FormPicker } from '@/components/ui/form-picker';
import { FormText } from '@/components/ui/form-text';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { SectionTitle } from '@/components/ui/section-title';
import { SwitchRow } from '@/components/ui/switch-row';
import { serverNow } from '@/context/server-clock';
import { useIsPreparingFiles } from '@/hooks/use-file-choice';
import { useNow } from '@/hooks/use-now';
import { translator } from '@/i18n';
import { useSavePet } from '@/services/pets';
import type { ReadyFile } from '@/services/uploads';

const petFormSchema = newPetSchema.refine(({ dob }) => !dob || dob <= indiaDate(serverNow()), {
  path: ['dob'],
  // Checked even while other fields are wrong, so that all errors show at once.
  when: () => true,
  error: () => translator.t('pets.form.dobInFuture'),
});

type PetFields = z.input<typeof petFormSchema>;

const BLANK: PetFields = {
  name: '',
  species: 'dog',
  breed: null,
  sex: 'unknown',
  dob: null,
  weightKg: null,
  neutered: false,
  photoKey: null,
};

interface Props {
  title: string;
  pet?: Pet;
  onSaved: (pet: Pet) => void;
  /** The pet is being deleted, so unsaved changes no longer matter. */
  isDiscarding?: boolean;
  children?: ReactNode;
}

export function PetForm({ title, pet, onSaved, isDiscarding, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isPreparingFiles = useIsPreparingFiles();
  const now = useNow();
  const save = useSavePet(pet?.id);
  const { control, handleSubmit, getValues, setValue, formState } = useForm<PetFields, unknown, NewPet>({
    resolver: zodResolver(petFormSchema),
    defaultValues: pet ?? BLANK,
  });
  const species = useWatch({ control, name: 'species' }) === 'cat' ? 'cat' : 'dog';
  const photoKey = useWatch({ control, name: 'photoKey' }) ?? null;
  const [photo, setPhoto] = useState<ReadyFile>();
  const isDirty = formState.isDirty || photo !== undefined;

  function changePhoto(chosen?: ReadyFile): void {
    setPhoto(chosen);
    setValue('photoKey', null, { shouldDirty: true });
  }

  function dropBreedOfOtherSpecies(chosen: string): void {
    if (BREEDS[chosen === 'cat' ? 'cat' : 'dog'].includes(getValues('breed') ?? '') || chosen === species)
      return;
    setValue('breed', null);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t('pets.form.save')}
            disabled={isPreparingFiles}
            busy={save.isPending}
            needsNetwork
            onPress={handleSubmit((details) => save.mutate({ ...details, photo }, { onSuccess: onSaved }))}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('pets.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormChips
        control={control}
        name="species"
        label={t('pets.form.species')}
        options={SPECIES.map((value) => ({ value, label: t(`common.species.${value}`) }))}
        onChoose={dropBreedOfOtherSpecies}
      />
      <SectionTitle title={t('pets.form.more')} />
      <PetPhotoField pet={{ species, photoKey }} chosen={photo} onChange={changePhoto} />
      <FormPicker
        control={control}
        name="breed"
        label={t('pets.form.breed')}
        options={BREEDS[species].map((breed) => ({ value: breed, label: breed }))}
      />
      <FormChips
        control={control}
        name="sex"
        label={t('pets.form.sex')}
        options={SEXES.map((value) => ({ value, label: t(`pets.sex.${value}`) }))}
      />
      <FormDate
        control={control}
        name="dob"
        label={t('pets.form.dob')}
        hint={t('pets.form.dobHint')}
        max={indiaDate(now)}
        clearable
      />
      <FormText control={control} name="weightKg" label={t('pets.form.weight')} inputMode="decimal" />
      <Controller
        control={control}
        name="neutered"
        render={({ field }) => (
          <SwitchRow label={t('pets.form.neutered')} value={field.value ?? false} onChange={field.onChange} />
        )}
      />
      {children}
      <LeaveGuard when={isDirty && !save.isPending && !save.isSuccess && !isDiscarding} />
    </Screen>
  );
}

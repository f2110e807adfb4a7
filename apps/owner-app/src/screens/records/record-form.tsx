import { zodResolver } from '@hookform/resolvers/zod';
import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { StoredFile } from '@pet-clinic/contracts/media';
import {
  RECORD_TYPES,
  recordDateProblems,
  type RecordDetails,
  recordDetailsSchema,
} from '@pet-clinic/contracts/records';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { type RecordFile, RecordFilesField } from './record-files-field';
import { Screen } from '@/components/foundation/screen';
import { leaveScreen } from '@/components/foundation/title-bar';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormChips } from '@/components/ui/form-chips';
import { FormDate } from '@/components/ui/form-date';
import { FormText } from '@/components/ui/form-text';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { serverNow } from '@/context/server-clock';
import { useIsPreparingFiles } from '@/hooks/use-file-choice';
import { useNow } from '@/hooks/use-now';
import type { RecordChange } from '@/services/records';

type RecordFields = z.input<typeof recordDetailsSchema>;

const formSchema = z.preprocess(
  // These two fields are hidden for other types, and must neither be saved nor raise an unseen error.
  (fields: RecordFields) =>
    fields.type === 'vaccination' ? fields : { ...fields, vaccineName: null, nextDueDate: null },
  recordDetailsSchema.superRefine((details, context) => {
    for (const [field, message] of recordDateProblems(details, indiaDate(serverNow())))
      context.addIssue({ code: 'custom', path: [field], message });
  }),
);

interface Props {
  title: string;
  subtitle?: string;
  initial: RecordFields & { files: StoredFile[] };
  save: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error'> & {
    mutate: (change: RecordChange, options: { onSuccess: () => void }) => void;
  };
  needsNetwork?: boolean;
  children?: ReactNode;
}

export function RecordForm({ title, subtitle, initial, save, needsNetwork, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isPreparingFiles = useIsPreparingFiles();
  const today = indiaDate(useNow());
  const [changedFiles, setFiles] = useState<RecordFile[]>();
  const files: RecordFile[] = changedFiles ?? initial.files;
  const { control, handleSubmit, formState } = useForm<RecordFields, unknown, RecordDetails>({
    resolver: zodResolver(formSchema),
    defaultValues: initial,
  });
  const isVaccination = useWatch({ control, name: 'type' }) === 'vaccination';
  const isDirty =
    formState.isDirty || files.length !== initial.files.length || files.some((file) => 'id' in file);

  const submit = handleSubmit((details) => {
    const added = files.filter((file) => 'id' in file);
    const keptKeys = files.flatMap((file) => ('key' in file ? [file.key] : []));
    save.mutate({ details, added, keptKeys }, { onSuccess: leaveScreen });
  });

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t('records.form.save')}
            disabled={isPreparingFiles}
            busy={save.isPending || save.isSuccess}
            needsNetwork={needsNetwork}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <RecordFilesField
        files={files}
        onChange={(change) => setFiles((current) => change(current ?? initial.files))}
      />
      <FormChips
        control={control}
        name="type"
        label={t('records.form.type')}
        options={RECORD_TYPES.map((value) => ({ value, label: t(`records.type.${value}`) }))}
      />
      <FormText control={control} name="title" label={t('records.form.title')} autoComplete="off" />
      <FormDate control={control} name="date" label={t('records.form.date')} max={today} />
      {isVaccination && (
        <>
          <FormText
            control={control}
            name="vaccineName"
            label={t('common.optional', { label: t('records.form.vaccineName') })}
            autoComplete="off"
            autoCorrect={false}
          />
          <FormDate
            control={control}
            name="nextDueDate"
            label={t('common.optional', { label: t('records.form.nextDueDate') })}
            hint={t('records.form.nextDueHint')}
            clearable
          />
        </>
      )}
      <LeaveGuard when={isDirty && !save.isPending && !save.isSuccess} />
    </Screen>
  );
}

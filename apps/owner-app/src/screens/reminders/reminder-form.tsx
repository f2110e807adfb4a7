import { zodResolver } from '@hookform/resolvers/zod';
import { plainDateSchema } from '@pet-clinic/contracts/common';
import { indiaDate } from '@pet-clinic/contracts/india-time';
import {
  morningOf,
  type NewReminder,
  newReminderSchema,
  type Reminder,
  REMINDER_TYPES,
} from '@pet-clinic/contracts/reminders';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Screen } from '@/components/foundation/screen';
import { leaveScreen } from '@/components/foundation/title-bar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormChips } from '@/components/ui/form-chips';
import { FormDate } from '@/components/ui/form-date';
import { FormText } from '@/components/ui/form-text';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { translator } from '@/i18n';
import { momentText } from '@/i18n/time-text';
import { askForPushAccess } from '@/services/push';

const USUAL_REPEATS = ['', '7', '30', '90', '365'];

const fieldsSchema = newReminderSchema.omit({ dueAt: true }).extend({
  dueDate: z.string().min(1, translator.t('reminders.form.dueDateMissing')).pipe(plainDateSchema),
});
type Fields = z.input<typeof fieldsSchema>;
type Checked = z.output<typeof fieldsSchema>;

const fieldsOf = (reminder: Reminder | undefined): Fields => ({
  type: reminder?.type ?? 'custom',
  title: reminder?.title ?? '',
  dueDate: reminder ? indiaDate(reminder.dueAt) : '',
  repeatDays: String(reminder?.repeatDays ?? ''),
});

interface Props {
  title: string;
  petName: string | undefined;
  reminder?: Reminder;
  save: {
    mutate: (details: NewReminder, then: { onSuccess: () => void }) => void;
  } & Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;
  /** The reminder is being deleted, so unsaved changes no longer matter. */
  isDiscarding?: boolean;
  header?: ReactNode;
  children?: ReactNode;
}

export function ReminderForm({
  title,
  petName,
  reminder,
  save,
  isDiscarding,
  header,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = indiaDate(useNow());
  const saved = fieldsOf(reminder);
  const { control, handleSubmit, setValue, formState } = useForm<Fields, unknown, Checked>({
    resolver: zodResolver(
      fieldsSchema.refine(({ dueDate }) => dueDate >= today || dueDate === saved.dueDate, {
        path: ['dueDate'],
        error: t('reminders.form.dueDatePassed'),
      }),
    ),
    // A copy saved on the device can be replaced by a newer one while the form is open.
    values: saved,
    resetOptions: { keepDirtyValues: true },
  });
  const repeatDays = useWatch({ control, name: 'repeatDays' });

  function submit({ dueDate, ...details }: Checked): void {
    const dueAt = reminder && dueDate === saved.dueDate ? reminder.dueAt : morningOf(dueDate);
    save.mutate(
      { ...details, dueAt },
      {
        onSuccess: () => {
          leaveScreen();
          if (!reminder) void askForPushAccess();
        },
      },
    );
  }

  return (
    <Screen
      title={title}
      subtitle={petName && t('reminders.forPet', { name: petName })}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t('reminders.form.save')}
            busy={save.isPending}
            needsNetwork
            onPress={handleSubmit(submit)}
          />
        </>
      }
    >
      {header}
      <FormChips
        control={control}
        name="type"
        label={t('reminders.form.type')}
        options={REMINDER_TYPES.map((value) => ({ value, label: t(`reminders.types.${value}`) }))}
      />
      <FormText control={control} name="title" label={t('reminders.form.title')} autoComplete="off" />
      {reminder?.visitId ? (
        <Notice message={t('reminders.form.followsVisit', { time: momentText(reminder.dueAt) })} />
      ) : (
        <>
          <FormDate
            control={control}
            name="dueDate"
            label={t('reminders.form.dueDate')}
            min={saved.dueDate && saved.dueDate < today ? saved.dueDate : today}
          />
          <FormText
            control={control}
            name="repeatDays"
            label={t('common.optional', { label: t('reminders.form.repeatDays') })}
            hint={t('reminders.form.repeatHint')}
            inputMode="numeric"
          />
          <ChipRow wrap>
            {USUAL_REPEATS.map((days) => (
              <Chip
                key={days}
                label={days ? t('reminders.form.days', { days }) : t('reminders.form.never')}
                selected={repeatDays === days}
                onPress={() => setValue('repeatDays', days, { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {children}
      <LeaveGuard when={formState.isDirty && !save.isPending && !save.isSuccess && !isDiscarding} />
    </Screen>
  );
}

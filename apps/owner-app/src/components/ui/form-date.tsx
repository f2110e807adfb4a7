import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateBox } from './date-box';
import { FieldBox } from './field-box';
import { FieldFrame } from './field-frame';
import type { DateBoxProps, FormBinding } from './form-binding';

type Limits = Pick<DateBoxProps, 'min' | 'max' | 'clearable'>;

/** A plain date, held in the form as YYYY-MM-DD or as empty text. */
export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...limits
}: FormBinding<Values, Output> & Limits): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <FieldBox invalid={fieldState.invalid}>
        <DateBox label={label} value={String(field.value ?? '')} onChange={field.onChange} {...limits} />
      </FieldBox>
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldBox } from './field-box';
import { FieldFrame } from './field-frame';
import type { FieldOption, FormBinding } from './form-binding';
import { PickerBox } from './picker-box';

interface Props<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  options: readonly FieldOption[];
}

export function FormPicker<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value = String(field.value ?? '');
  const isListed = options.some((option) => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <FieldBox invalid={fieldState.invalid}>
        <PickerBox
          label={label}
          options={isListed ? options : [{ value, label: value || t('common.choose') }, ...options]}
          value={value}
          onChange={field.onChange}
        />
      </FieldBox>
    </FieldFrame>
  );
}

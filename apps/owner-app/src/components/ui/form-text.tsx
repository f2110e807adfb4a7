import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './field-frame';
import type { FormBinding } from './form-binding';
import { TextBox, type TextBoxProps } from './text-box';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...rest
}: FormBinding<Values, Output> & TextBoxProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        {...rest}
      />
    </FieldFrame>
  );
}

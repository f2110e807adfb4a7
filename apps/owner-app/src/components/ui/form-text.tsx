import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './field-frame';
import type { FormBinding } from './form-binding';
import { TextBox, type TextBoxProps } from './text-box';

interface Props<Values extends FieldValues, Output> extends FormBinding<Values, Output>, TextBoxProps {
  /** The server's objection to this field, shown like the form's own. */
  problem?: string;
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  problem,
  onChangeText,
  ...rest
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message ?? problem;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        invalid={error !== undefined}
        {...rest}
      />
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from './chip';
import { ChipRow } from './chip-row';
import { FieldFrame } from './field-frame';
import type { FieldOption, FormBinding } from './form-binding';

interface Props<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  options: readonly FieldOption[];
  onChoose?: (value: string) => void;
}

/** One choice out of a few, all in view. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  onChoose,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === field.value}
            onPress={() => {
              field.onChange(option.value);
              onChoose?.(option.value);
            }}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

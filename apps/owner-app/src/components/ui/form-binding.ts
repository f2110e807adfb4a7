import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What ties a field to its react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface FieldOption {
  value: string;
  label: string;
}

export interface PickerBoxProps {
  label: string;
  options: readonly FieldOption[];
  value: string;
  onChange: (value: string) => void;
}

/** Dates are plain YYYY-MM-DD text, and empty when there is none. */
export interface DateBoxProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  clearable?: boolean;
}

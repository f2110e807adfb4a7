import type { ReactElement } from 'react';

import type { DateBoxProps } from './form-binding';
import { useColors } from '@/design/theme';
import { MIN_TOUCH, typeScale } from '@/design/tokens';

export function DateBox({ label, value, onChange, min, max }: DateBoxProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...inputStyle, color: colors.ink }}
    />
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: MIN_TOUCH,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useColors } from '@/design/theme';
import { type ColorName, typeScale, type TypeVariant } from '@/design/tokens';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  /** Makes it a heading. A screen's title is level 1, its sections level 2. */
  heading?: 1 | 2 | 3;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  heading,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      style={[typeScale[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

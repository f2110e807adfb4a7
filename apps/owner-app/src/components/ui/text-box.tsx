import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FieldBox } from './field-box';
import { themedStyles, useColors } from '@/design/theme';
import { MIN_TOUCH, space, typeScale } from '@/design/tokens';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text input. Forms use FormText, which adds the visible label and the error. */
export function TextBox({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldBox invalid={invalid} focused={isFocused}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.fieldOutline}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        {...rest}
      />
      {trailing}
    </FieldBox>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH,
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 80, paddingVertical: space.md, textAlignVertical: 'top' },
}));

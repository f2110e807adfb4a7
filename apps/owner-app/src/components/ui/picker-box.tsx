import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { PickerBoxProps } from './form-binding';
import { themedStyles, useColors } from '@/design/theme';
import { MIN_TOUCH, typeScale } from '@/design/tokens';

/** The system's drop-down list, on Android and the web. */
export function PickerBox({ label, options, value, onChange }: PickerBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const androidLook = Platform.OS === 'android' && { prompt: label, dropdownIconColor: colors.muted };
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      style={styles.picker}
      {...androidLook}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH,
    borderWidth: 0,
    color: colors.ink,
    backgroundColor: colors.card,
  },
}));

import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { GlyphName } from '@/design/icons';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts instead of toggling. */
  selected?: boolean;
  icon?: GlyphName;
  trailingIcon?: GlyphName;
  leading?: ReactNode;
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** A button's on state is "pressed" in a browser and "selected" on a phone. */
export const toggleState = (isOn: boolean | undefined): object =>
  Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };

export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  leading,
  accessibilityLabel,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onButton' : 'ink';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
      {...toggleState(selected)}
    >
      <View style={[styles.pill, leading != null && styles.withLeading, selected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={18} color={selected ? ink : 'primary'} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 40,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  withLeading: { paddingLeft: space.xs },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
  label: { flexShrink: 1 },
}));

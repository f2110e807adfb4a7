import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { GlyphName } from '@/design/icons';
import { themedStyles, useColors } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { useOnline } from '@/hooks/use-online';

const INKS = {
  primary: 'onButton',
  tonal: 'primary',
  outline: 'primary',
  plain: 'primary',
  danger: 'onButton',
  dangerOutline: 'danger',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: GlyphName;
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it while offline. Set it on every write. */
  needsNetwork?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  busy = false,
  disabled = false,
  needsNetwork = false,
  compact = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useOnline();
  const ink = INKS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy || (needsNetwork && !isOnline)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, busy && styles.busy, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  compact: { paddingHorizontal: space.md, gap: space.xs },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.button },
  tonal: { backgroundColor: colors.primaryTint },
  outline: { borderWidth: 1, borderColor: colors.outline },
  plain: {},
  danger: { backgroundColor: colors.dangerButton },
  dangerOutline: { borderWidth: 1, borderColor: colors.outline },
}));

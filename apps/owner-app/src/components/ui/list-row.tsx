import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { RoundIcon } from './round-icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { GlyphName } from '@/design/icons';
import { space, type Tint } from '@/design/tokens';
import { useLargeText } from '@/hooks/use-large-text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  tint?: Tint;
  /** In place of the round icon. */
  leading?: ReactNode;
  /** In place of the chevron. It may be a control only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  disabled,
}: Props): ReactElement {
  const isLargeText = useLargeText();
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <RoundIcon name={icon} tint={tint} size={40} />)}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevronRight" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});

import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import type { GlyphName } from '@/design/icons';
import { useColors } from '@/design/theme';
import { corner, space, type Tint } from '@/design/tokens';

const USUAL_ICONS = {
  primary: 'info',
  neutral: 'info',
  success: 'checkCircle',
  warning: 'warning',
  danger: 'error',
} as const;

interface Props {
  title?: string;
  message?: string;
  tint?: Tint;
  icon?: GlyphName;
  /** An alert is read out as it appears; a danger notice is one unless told otherwise. */
  role?: 'alert' | 'status' | 'timer';
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tint = 'primary',
  icon,
  role: givenRole,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const role = givenRole ?? (tint === 'danger' ? 'alert' : undefined);

  useEffect(() => {
    if (role === 'alert')
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  }, [role, title, message]);

  return (
    <View role={role} style={[styles.notice, { backgroundColor: colors[`${tint}Tint`] }]}>
      <Icon name={icon ?? USUAL_ICONS[tint]} color={tint} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" color={tint}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: corner.control },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});

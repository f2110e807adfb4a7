import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import type { GlyphName } from '@/design/icons';
import { useColors } from '@/design/theme';
import { corner, space, type Tint } from '@/design/tokens';

interface Props {
  label: string;
  tint?: Tint;
  icon?: GlyphName;
}

export function Badge({ label, tint = 'neutral', icon }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tint}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tint} />}
      <Text variant="caption" color={tint} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  label: { flexShrink: 1 },
});

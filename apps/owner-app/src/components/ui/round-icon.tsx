import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import type { GlyphName } from '@/design/icons';
import { useColors } from '@/design/theme';
import { corner, type Tint } from '@/design/tokens';

interface Props {
  name: GlyphName;
  tint?: Tint;
  size?: number;
}

export function RoundIcon({ name, tint = 'primary', size = 44 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tint}Tint`] }]}>
      <Icon name={name} color={tint} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});

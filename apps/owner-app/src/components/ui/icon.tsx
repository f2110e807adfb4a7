import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { type GlyphName, glyphs } from '@/design/icons';
import { useColors } from '@/design/theme';
import type { ColorName } from '@/design/tokens';

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'muted' }: Props): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [ios, material] = glyphs[name];
  // Android draws the symbol as text, which would outgrow its box at large text sizes.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

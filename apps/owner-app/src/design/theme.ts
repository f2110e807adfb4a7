import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './tokens';

export function useColors(): ThemeColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once for light and once for dark, and returns the hook that picks between them. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: ThemeColors) => Sheet,
): () => Sheet {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useSheet() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { useAccountId } from '@/context/session';
import { useColors } from '@/design/theme';
import { useOwner } from '@/services/profile';

export function RootStack(): ReactElement {
  const colors = useColors();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isSignedIn = useAccountId() !== undefined;
  const owner = useOwner().data;
  const isNew = owner !== undefined && (owner.name === null || owner.city === null);

  useEffect(() => {
    // The browser's own scroll bars, lists and date picker follow this.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = 'light dark';
  }, []);

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn && !isNew}>
          <Stack.Screen name="(owner)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && isNew}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useAccountId } from '@/context/session';
import { useColors } from '@/design/theme';
import { useOwner } from '@/services/profile';

export function RootStack(): ReactElement {
  const colors = useColors();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isSignedIn = useAccountId() !== undefined;
  const owner = useOwner().data;
  const isNew = owner !== undefined && (owner.name === null || owner.city === null);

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

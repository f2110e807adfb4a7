import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { RootStack } from './root-stack';
import { interFaces } from '@/design/fonts';
import { translator } from '@/i18n';
import { watchConnection } from '@/services/api/connection';
import { queryClient } from '@/services/api/query-client';
import { restoreSession } from '@/services/session';

void SplashScreen.preventAutoHideAsync();

watchConnection();
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

// Neither a missing font nor an unreadable cache may keep the app from opening.
const startUp = Promise.allSettled([loadAsync(interFaces), restoreSession()]);

export function RootLayout(): ReactElement | null {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void startUp.then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <I18nextProvider i18n={translator}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <RootStack />
      </QueryClientProvider>
    </I18nextProvider>
  );
}

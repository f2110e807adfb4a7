import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useSessionStore } from '@/context/session';
import { translator } from '@/i18n';
import { queryClient } from '@/services/api/query-client';

export const TEST_ACCOUNT = { token: 'test-token', accountId: 'owner-1' };

notifyManager.setNotifyFunction((notify) => void act(notify));

afterEach(() => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
});

/** Renders with the app's providers. `expo-router` is mocked, so assert on `router.push`. */
export function renderScreen(screen: ReactElement, { signedIn = true } = {}) {
  useSessionStore.setState({ credentials: signedIn ? TEST_ACCOUNT : null });
  return render(
    <I18nextProvider i18n={translator}>
      <QueryClientProvider client={queryClient}>{screen}</QueryClientProvider>
    </I18nextProvider>,
  );
}

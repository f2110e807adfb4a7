import type { CodeSent, SignedIn } from '@pet-clinic/contracts/identity';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from './api/client';
import { queryClient } from './api/query-client';
import { restoreSavedQueries } from './api/saved-queries';
import { profileQuery } from './profile';
import { discardQueue } from './upload-queue';
import { type Credentials, endSession, onSignOut, useAccountId, useSessionStore } from '@/context/session';
import { secretStore } from '@/device/secret-store';

const CREDENTIALS_KEY = 'credentials';
const REVOKE_TIMEOUT_MS = 4000;

onSignOut(() => secretStore.remove(CREDENTIALS_KEY));

/** Reopens the last session and its saved data from the device alone, so it works offline. */
export async function restoreSession(): Promise<void> {
  const credentials = await secretStore
    .read(CREDENTIALS_KEY)
    .then((stored) => (stored ? (JSON.parse(stored) as Credentials) : null))
    // The keychain cannot be read after some restores from a backup; signing in again mends it.
    .catch(() => null);
  useSessionStore.setState({ credentials });
  await restoreSavedQueries(credentials?.accountId);
}

export function useRequestCode(): UseMutationResult<CodeSent, Error, string> {
  return useMutation({ mutationFn: (phone) => api.post<CodeSent>('/auth/otp', { phone }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, { phone: string; code: string }> {
  return useMutation({
    mutationFn: async (attempt) => {
      const { token, user } = await api.post<SignedIn>('/auth/verify', attempt);
      const credentials = { token, accountId: user.id };
      await secretStore.write(CREDENTIALS_KEY, JSON.stringify(credentials));
      useSessionStore.setState({ credentials });
      queryClient.setQueryDefaults(profileQuery.queryKey, { meta: profileQuery.meta });
      queryClient.setQueryData(profileQuery.queryKey, user);
    },
  });
}

/** Revokes the token if the server can be reached, and clears this account from the device either way. */
export async function signOut(): Promise<void> {
  await api.post('/auth/sign-out', {}, { timeout: REVOKE_TIMEOUT_MS }).catch(() => undefined);
  await endSession();
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const accountId = useAccountId();
  return useMutation({
    async mutationFn() {
      await api.delete('/me');
      await endSession();
      if (accountId) await discardQueue(accountId);
    },
  });
}

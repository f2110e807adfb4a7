import { create } from 'zustand';

export interface Credentials {
  token: string;
  accountId: string;
}

export const useSessionStore = create<{ credentials: Credentials | null }>(() => ({ credentials: null }));

export const currentCredentials = (): Credentials | null => useSessionStore.getState().credentials;

/** The signed-in account's id, for keeping one account's stored data apart from another's. */
export const useAccountId = (): string | undefined =>
  useSessionStore((state) => state.credentials?.accountId);

type CleanUp = (accountId: string) => unknown;
const cleanUps = new Set<CleanUp>();

/** Registers, from a module's top level, what to erase when an account signs out or its token dies. */
export function onSignOut(cleanUp: CleanUp): void {
  cleanUps.add(cleanUp);
}

export async function endSession(): Promise<void> {
  const credentials = currentCredentials();
  if (!credentials) return;
  useSessionStore.setState({ credentials: null });
  await Promise.allSettled([...cleanUps].map(async (cleanUp) => cleanUp(credentials.accountId)));
}

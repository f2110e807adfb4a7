import { DAY_MS } from '@pet-clinic/contracts/india-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData, Query } from '@tanstack/react-query';

import { queryClient } from './query-client';
import { currentCredentials, onSignOut } from '@/context/session';

/** As a query's `meta`: keeps its data on the device until this account signs out. */
export const SAVED_FOR_ACCOUNT = { saved: 'account' } as const;
/** As a query's `meta`: keeps its data on the device for everyone, signed in or not. */
export const SAVED_FOR_ALL = { saved: 'public' } as const;

// Android cannot read back a value of more than about 2 MB, which a list scrolled far enough would reach.
export const MAX_SAVED_PAGES = 5;

const PUBLIC_SHELF = 'saved:public:';
const accountShelf = (accountId: string): string => `saved:account:${accountId}:`;

// A restored query has no `meta` until a screen uses it.
const restoredScopes = new Map<string, string>();
const scopeOf = (query: Query): unknown => query.meta?.saved ?? restoredScopes.get(query.queryHash);

export const isAccountQuery = (query: Query): boolean => scopeOf(query) !== SAVED_FOR_ALL.saved;

/** Reloads what is on screen of the account's data, and marks the rest as stale. */
export const refreshAccountData = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: isAccountQuery });

async function keysOn(shelf: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(shelf));
}

function withFirstPages(saved: PersistedQuery): PersistedQuery {
  const { pages, pageParams } = (saved.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return saved;
  const data = { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) };
  return { ...saved, state: { ...saved.state, data } };
}

function persisterFor(shelf: string): ReturnType<typeof experimental_createQueryPersister<string>> {
  const entries = async (): Promise<[string, string][]> =>
    (await AsyncStorage.multiGet(await keysOn(shelf))).map(([key, value]) => [key, value ?? '']);
  const { getItem, setItem, removeItem } = AsyncStorage;
  return experimental_createQueryPersister({
    prefix: shelf,
    maxAge: 365 * DAY_MS,
    serialize: (saved) => JSON.stringify(withFirstPages(saved)),
    storage: { getItem, setItem, removeItem, entries },
  });
}

async function restoreShelf(shelf: string, scope: string): Promise<void> {
  await persisterFor(shelf).restoreQueries(queryClient);
  for (const query of queryClient.getQueryCache().getAll()) {
    if (scopeOf(query) !== undefined) continue;
    restoredScopes.set(query.queryHash, scope);
    query.invalidate();
  }
}

function shelfOf(query: Query): string | undefined {
  if (scopeOf(query) === SAVED_FOR_ALL.saved) return PUBLIC_SHELF;
  const credentials = currentCredentials();
  return credentials && scopeOf(query) === SAVED_FOR_ACCOUNT.saved
    ? accountShelf(credentials.accountId)
    : undefined;
}

/** Fills the cache from the device before the first screen, then saves each change to a saved query. */
export async function restoreSavedQueries(accountId: string | undefined): Promise<void> {
  queryClient.getQueryCache().subscribe((event) => {
    const shelf = event.type === 'updated' && event.action.type === 'success' && shelfOf(event.query);
    // A full disk costs only the offline copy.
    if (shelf)
      persisterFor(shelf)
        .persistQuery(event.query)
        .catch(() => undefined);
  });
  await restoreShelf(PUBLIC_SHELF, SAVED_FOR_ALL.saved);
  if (accountId) await restoreShelf(accountShelf(accountId), SAVED_FOR_ACCOUNT.saved);
}

onSignOut(async (accountId) => {
  queryClient.removeQueries({ predicate: isAccountQuery });
  await AsyncStorage.multiRemove(await keysOn(accountShelf(accountId)));
});

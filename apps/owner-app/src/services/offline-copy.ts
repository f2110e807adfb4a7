import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import { focusManager } from '@tanstack/react-query';

import type { PagedOptions } from './api/paged-query';
import { queryClient } from './api/query-client';
import { MAX_SAVED_PAGES } from './api/saved-queries';
import { clinicsQuery, serviceItemsQuery } from './clinics';
import { invoiceListQuery } from './invoices';
import { petsQuery } from './pets';
import { recordListQuery } from './records';
import { visitListQuery } from './visits';

const GOOD_FOR = { staleTime: 15 * MINUTE_MS };
const QUIET_MS = 1000;
const BETWEEN_ROUNDS_MS = 30_000;

type Load = () => Promise<unknown>;

function pagesOf<Item>(list: PagedOptions<Item>): Load {
  return () => queryClient.infiniteQuery({ ...list, ...GOOD_FOR, pages: MAX_SAVED_PAGES });
}

/** The profile, pets and reminders are not here, because notifications keep those loaded. */
function loadsOfRound(): Load[] {
  const pets = queryClient.getQueryData(petsQuery.queryKey) ?? [];
  return [
    () => queryClient.query({ ...clinicsQuery, ...GOOD_FOR }),
    pagesOf(visitListQuery('upcoming')),
    ...pets.map((pet) => pagesOf(recordListQuery(pet.id))),
    pagesOf(visitListQuery('past')),
    pagesOf(invoiceListQuery),
    () => queryClient.query({ ...serviceItemsQuery, ...GOOD_FOR }),
  ];
}

const isWaitingForServer = (): boolean =>
  queryClient.isFetching({ predicate: (query) => query.options.networkMode !== 'always' }) > 0;

/**
 * Loads what the owner has not opened, so that it is saved too. A round waits until screens have their
 * answers, sends one request at a time, and skips what is recent and untouched by a change. Answers how to stop.
 */
export function keepOfflineCopy(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let restUntil = 0;

  function planRound(): void {
    timer ??= setTimeout(runRound, Math.max(QUIET_MS, restUntil - performance.now()));
  }

  async function runRound(): Promise<void> {
    timer = undefined;
    if (isWaitingForServer()) return planRound();
    restUntil = performance.now() + BETWEEN_ROUNDS_MS;
    for (const load of loadsOfRound()) {
      if (isStopped) return;
      // The older copy stays, and the next round tries again.
      await load().catch(() => undefined);
    }
  }

  const subscriptions = [
    focusManager.subscribe((isFocused) => isFocused && planRound()),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'invalidate') planRound();
    }),
  ];
  planRound();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

import { MAX_PAGE_SIZE, type Paged } from '@pet-clinic/contracts/common';
import type { NewReminder, Reminder, ReminderPatch } from '@pet-clinic/contracts/reminders';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { queryClient, refreshQueries } from './api/query-client';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';

async function loadFrom(cursor?: string): Promise<Reminder[]> {
  const { items, nextCursor } = await api.get<Paged<Reminder>>('/reminders', {
    limit: MAX_PAGE_SIZE,
    cursor,
  });
  return nextCursor ? [...items, ...(await loadFrom(nextCursor))] : items;
}

/** Every pet's open and recently finished reminders, soonest first. All screens and notifications share it. */
export const remindersQuery = queryOptions({
  queryKey: ['reminders'],
  queryFn: () => loadFrom(),
  meta: SAVED_FOR_ACCOUNT,
});

export const useReminderList = (): UseQueryResult<Reminder[]> => useQuery(remindersQuery);

export const refreshReminders = (): Promise<void> => refreshQueries(remindersQuery.queryKey);

function replaceReminder(id: string, ...replacement: Reminder[]): void {
  queryClient.setQueryData(remindersQuery.queryKey, (reminders) =>
    reminders
      ?.filter((reminder) => reminder.id !== id)
      .concat(replacement)
      .sort((a, b) => a.dueAt.localeCompare(b.dueAt) || a.id.localeCompare(b.id)),
  );
}

function useReminderWrite<Input>(
  write: (input: Input) => Promise<Reminder>,
): UseMutationResult<Reminder, Error, Input> {
  return useMutation({
    mutationFn: write,
    onSuccess: (saved) => replaceReminder(saved.id, saved),
    // Finishing one can add the next, and a refusal means that our copy was stale.
    onSettled: () => void refreshReminders(),
  });
}

export const useAddReminder = (petId: string): UseMutationResult<Reminder, Error, NewReminder> =>
  useReminderWrite((reminder) => api.post(`/pets/${petId}/reminders`, reminder));

export const useChangeReminder = (id: string): UseMutationResult<Reminder, Error, ReminderPatch> =>
  useReminderWrite((patch) => api.patch(`/reminders/${id}`, patch));

export const useRemindOfVisit = (): UseMutationResult<Reminder, Error, string> =>
  useReminderWrite((visitId) => api.post(`/appointments/${visitId}/reminder`));

export function useDeleteReminder(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/reminders/${id}`),
    onSuccess: () => replaceReminder(id),
    onSettled: () => void refreshReminders(),
  });
}

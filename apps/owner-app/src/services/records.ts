import { MAX_PAGE_SIZE } from '@pet-clinic/contracts/common';
import type { HealthRecord, RecordType } from '@pet-clinic/contracts/records';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api/client';
import { failedWith } from './api/failure';
import { listedItem, type PagedOptions, pagedQuery, type Pages } from './api/paged-query';
import { queryClient } from './api/query-client';
import { refreshAccountData, SAVED_FOR_ACCOUNT } from './api/saved-queries';
import type { RecordDraft } from './upload-queue';
import { uploadFile } from './uploads';

const LISTS = { queryKey: ['records'] };
const recordKey = (id: string): string[] => ['record', id];

/** A pet's timeline, newest first. Only the unfiltered one is saved: offline, it stands in for the others. */
export function recordListQuery(petId: string, type?: RecordType): PagedOptions<HealthRecord> {
  return pagedQuery({
    queryKey: [...LISTS.queryKey, petId, ...(type ? [type] : [])],
    path: `/pets/${petId}/records`,
    params: { type, limit: MAX_PAGE_SIZE },
    meta: type ? undefined : SAVED_FOR_ACCOUNT,
  });
}

/** Starts from its row in a loaded timeline. Its data is `null` once the record is gone. */
export function useRecord(id: string): UseQueryResult<HealthRecord | null> {
  return useQuery({
    queryKey: recordKey(id),
    queryFn: () =>
      api.get<HealthRecord>(`/records/${encodeURIComponent(id)}`).catch((error: unknown) => {
        if (failedWith(error, 'not_found', 'invalid')) return null;
        throw error;
      }),
    initialData: () => listedItem<HealthRecord>(LISTS.queryKey, id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}

/** Keeps the timelines right, and their saved copies too, even if the reload that follows fails. */
function replaceListed(id: string, replacements: HealthRecord[]): void {
  queryClient.setQueriesData<Pages<HealthRecord>>(
    LISTS,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.flatMap((record) => (record.id === id ? replacements : [record])),
        })),
      },
  );
  void refreshAccountData();
}

export interface RecordChange extends RecordDraft {
  keptKeys: string[];
}

export function useChangeRecord(id: string): UseMutationResult<HealthRecord, Error, RecordChange> {
  return useMutation({
    async mutationFn({ details, keptKeys, added }) {
      const fileKeys = [...keptKeys];
      for (const file of added) fileKeys.push(await uploadFile(file.id, file));
      return api.patch<HealthRecord>(`/records/${id}`, { ...details, fileKeys });
    },
    onSuccess(record) {
      queryClient.setQueryData(recordKey(id), record);
      replaceListed(id, [record]);
    },
  });
}

export function useDeleteRecord(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/records/${id}`),
    onSuccess: () => replaceListed(id, []),
  });
}

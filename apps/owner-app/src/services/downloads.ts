import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { FileType, StoredFile } from '@pet-clinic/contracts/media';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { onSignOut } from '@/context/session';
import { clearDownloads, findDownload, saveDownload, shareFile } from '@/device/downloads';
import type { LocalFile } from '@/device/local-file';

/** Long enough for 10 MB on a weak mobile signal. */
export const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

onSignOut(clearDownloads);

/** Fetches an API path with the owner's token. */
export async function downloadFile(
  path: string,
  contentType: FileType,
  timeout = TRANSFER_TIMEOUT_MS,
): Promise<LocalFile> {
  const options = { responseType: 'arraybuffer', timeout } as const;
  return saveDownload(path, await api.get<ArrayBuffer>(path, undefined, options), contentType);
}

/** A stored file never changes, so a copy on the phone serves again, offline too. */
export function useStoredFile(file: Omit<StoredFile, 'sizeBytes'> | null): UseQueryResult<LocalFile> {
  const path = `/media/${file?.key}`;
  return useQuery({
    queryKey: ['media', file?.key],
    queryFn: file
      ? async () => findDownload(path, file.contentType) ?? downloadFile(path, file.contentType)
      : skipToken,
    networkMode: 'offlineFirst',
    staleTime: 'static',
    gcTime: MINUTE_MS,
  });
}

export function useShareFile(): UseMutationResult<void, Error, { file: LocalFile; title: string }> {
  return useMutation({ mutationFn: ({ file, title }) => shareFile(file, title) });
}

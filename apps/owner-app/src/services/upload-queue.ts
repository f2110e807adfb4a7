import type { FileType } from '@pet-clinic/contracts/media';
import type { RecordDetails } from '@pet-clinic/contracts/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { RequestFailure } from './api/failure';
import { refreshQueries } from './api/query-client';
import type { ReadyFile } from './uploads';
import { serverNow } from '@/context/server-clock';
import { useAccountId } from '@/context/session';
import { keepFile, removeKeptFile } from '@/device/upload-files';
import { translator } from '@/i18n';

export interface QueuedFile {
  id: string;
  contentType: FileType;
  /** Set once the server has the file. */
  key?: string;
}

/** A new record on its way to the server. It outlives a sign-out, and waits for the same account. */
export interface QueuedUpload {
  /** The Idempotency-Key of the record. */
  id: string;
  accountId: string;
  petId: string;
  queuedAt: number;
  details: RecordDetails;
  files: QueuedFile[];
  /** Why the server will not take it. It is not sent again until the owner asks. */
  rejection?: string;
}

const shelfOf = (accountId: string): string => `upload:${accountId}:`;
const storageKey = ({ accountId, id }: QueuedUpload): string => shelfOf(accountId) + id;

export async function readQueue(accountId: string): Promise<QueuedUpload[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(shelfOf(accountId)));
  return (await AsyncStorage.multiGet(keys))
    .flatMap(([, stored]) => (stored ? [JSON.parse(stored) as QueuedUpload] : []))
    .sort((one, other) => one.queuedAt - other.queuedAt);
}

export async function saveUpload(upload: QueuedUpload): Promise<void> {
  await AsyncStorage.setItem(storageKey(upload), JSON.stringify(upload));
  await refreshQueries(['uploads']);
}

export async function removeUpload(upload: QueuedUpload): Promise<void> {
  await AsyncStorage.removeItem(storageKey(upload));
  await Promise.allSettled(upload.files.map((file) => removeKeptFile(file.id)));
  await refreshQueries(['uploads']);
}

/** For an account that has been deleted. */
export async function discardQueue(accountId: string): Promise<void> {
  await Promise.all((await readQueue(accountId)).map(removeUpload));
}

export function useQueuedUploads(): QueuedUpload[] {
  const accountId = useAccountId();
  const { data = [] } = useQuery({
    queryKey: ['uploads', accountId],
    queryFn: accountId ? () => readQueue(accountId) : skipToken,
    networkMode: 'always',
  });
  return data;
}

export interface RecordDraft {
  details: RecordDetails;
  added: ReadyFile[];
}

export function useQueueRecord(petId: string): UseMutationResult<void, Error, RecordDraft> {
  const accountId = useAccountId() ?? '';
  return useMutation({
    async mutationFn({ details, added }) {
      const files = added.map(({ id, contentType }) => ({ id, contentType }));
      const upload = { id: randomUUID(), accountId, petId, queuedAt: serverNow(), details, files };
      try {
        for (const file of added) await keepFile(file.id, file);
        await saveUpload(upload);
      } catch {
        await removeUpload(upload);
        throw new RequestFailure('device_full', translator.t('records.queue.deviceFull'));
      }
    },
  });
}

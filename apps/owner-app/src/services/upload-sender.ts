import { IDEMPOTENCY_HEADER } from '@pet-clinic/contracts/common';
import { UNKNOWN_FILE } from '@pet-clinic/contracts/media';
import { create } from 'zustand';

import { api } from './api/client';
import { failedWith, failureText, RequestFailure } from './api/failure';
import { refreshAccountData } from './api/saved-queries';
import { type QueuedUpload, readQueue, removeUpload, saveUpload } from './upload-queue';
import { uploadFile } from './uploads';
import { currentCredentials } from '@/context/session';
import { openKeptFile } from '@/device/upload-files';
import { translator } from '@/i18n';

const PASSING_STATUSES = [401, 408, 429];

export const useUploadInFlight = create<{ id?: string }>(() => ({}));

const isPermanent = (error: unknown): boolean =>
  error instanceof RequestFailure && !error.isUnanswered && !PASSING_STATUSES.includes(error.status ?? 0);

/** Call it right before each request, which would otherwise carry the next account's token. */
function requireSignedIn({ accountId }: QueuedUpload): void {
  if (currentCredentials()?.accountId !== accountId) throw new Error('Its account has signed out.');
}

async function sendFiles(upload: QueuedUpload): Promise<void> {
  for (const file of upload.files.filter(({ key }) => !key)) {
    const kept = await openKeptFile(file.id, file.contentType);
    if (!kept) throw new RequestFailure('file_gone', translator.t('records.queue.fileGone'), 410);
    requireSignedIn(upload);
    file.key = await uploadFile(file.id, kept);
    await saveUpload(upload);
  }
}

async function sendRecord(upload: QueuedUpload): Promise<void> {
  await sendFiles(upload);
  requireSignedIn(upload);
  const record = { ...upload.details, fileKeys: upload.files.map((file) => file.key) };
  await api.post(`/pets/${upload.petId}/records`, record, { headers: { [IDEMPOTENCY_HEADER]: upload.id } });
}

async function deliver(upload: QueuedUpload): Promise<void> {
  try {
    await sendRecord(upload);
  } catch (error) {
    if (!failedWith(error, UNKNOWN_FILE)) throw error;
    // The server cleans up files that have waited a week for their record. The rest answer their old keys.
    for (const file of upload.files) file.key = undefined;
    await sendRecord(upload);
  }
  await refreshAccountData();
  await removeUpload(upload);
}

async function sendEachOnce(accountId: string): Promise<void> {
  const tried = new Set<string>();
  for (;;) {
    // Read afresh, since the owner may have added or discarded one meanwhile.
    const upload = (await readQueue(accountId)).find(({ id, rejection }) => !rejection && !tried.has(id));
    if (!upload) return;
    tried.add(upload.id);
    useUploadInFlight.setState({ id: upload.id });
    try {
      await deliver(upload);
    } catch (error) {
      if (isPermanent(error)) await saveUpload({ ...upload, rejection: failureText(error) });
    } finally {
      useUploadInFlight.setState({ id: undefined });
    }
  }
}

let lastRound = Promise.resolve();

/** Tries each waiting upload once, after any round that is under way. What fails stays for the next round. */
export function sendWaitingUploads(accountId: string): Promise<void> {
  lastRound = lastRound.then(() => sendEachOnce(accountId)).catch(() => undefined);
  return lastRound;
}

export function retryUpload(upload: QueuedUpload): Promise<void> {
  return upload.rejection
    ? saveUpload({ ...upload, rejection: undefined })
    : sendWaitingUploads(upload.accountId);
}

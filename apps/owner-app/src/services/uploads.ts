import { IDEMPOTENCY_HEADER } from '@pet-clinic/contracts/common';
import { SIGNATURE_BYTES, uploadTypeOf } from '@pet-clinic/contracts/file-kinds';
import { FILE_PROBLEMS, type FileProblem, fileProblem, type StoredFile } from '@pet-clinic/contracts/media';
import { randomUUID } from 'expo-crypto';

import { api } from './api/client';
import { TRANSFER_TIMEOUT_MS } from './downloads';
import type { ChosenFile, LocalFile } from '@/device/local-file';
import { uploadForm } from '@/device/upload-files';
import { translator } from '@/i18n';

/** A file that has passed the device's checks. */
export interface ReadyFile extends LocalFile {
  /** The Idempotency-Key of its upload. */
  id: string;
  name: string;
}

export interface RefusedFile {
  name: string;
  problem: string;
}

async function convert(chosen: ChosenFile, maxEdge: number): Promise<LocalFile | FileProblem> {
  if (chosen.sizeBytes === 0) return 'empty_file';
  const contentType = uploadTypeOf(await chosen.firstBytes(SIGNATURE_BYTES));
  if (!contentType || contentType === 'application/pdf')
    return fileProblem(chosen.sizeBytes, contentType) ?? chosen.asPdf();
  // A picture is measured after it has been scaled down.
  const picture = await chosen.asPicture(contentType, maxEdge);
  return fileProblem(picture.content.size, contentType) ?? picture;
}

export async function prepareFile(chosen: ChosenFile, maxEdge: number): Promise<ReadyFile | RefusedFile> {
  const { name, sizeBytes } = chosen;
  const result = await convert(chosen, maxEdge).catch(() => fileProblem(sizeBytes, 'image/jpeg'));
  if (result === null) return { name, problem: translator.t('records.files.unreadable') };
  return typeof result === 'string'
    ? { name, problem: FILE_PROBLEMS[result] }
    : { ...result, name, id: randomUUID() };
}

/** Answers the file's key. However often one id is sent, the server stores it once. */
export async function uploadFile(id: string, file: LocalFile): Promise<string> {
  const headers = { [IDEMPOTENCY_HEADER]: id, 'Content-Type': 'multipart/form-data' };
  const stored = await api.post<StoredFile>('/media', uploadForm(file), {
    headers,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return stored.key;
}

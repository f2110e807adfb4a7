import { FILE_FIELD, type FileType } from '@pet-clinic/contracts/media';
import { del, get, set } from 'idb-keyval';

import { browserFile } from './browser-file';
import type { LocalFile } from './local-file';

// Safari's private windows store bytes, but no Blob.
export const keepFile = async (id: string, { content }: LocalFile): Promise<void> =>
  set(id, await content.arrayBuffer());

export async function openKeptFile(id: string, contentType: FileType): Promise<LocalFile | undefined> {
  const bytes = await get<ArrayBuffer>(id);
  return bytes && browserFile(bytes, contentType);
}

export const removeKeptFile = (id: string): Promise<void> => del(id);

export function uploadForm({ content }: LocalFile): FormData {
  const form = new FormData();
  form.append(FILE_FIELD, content, 'upload');
  return form;
}

import { FILE_EXTENSIONS, FILE_FIELD, type FileType } from '@pet-clinic/contracts/media';
import { File, Paths } from 'expo-file-system';

import type { LocalFile } from './local-file';

// The system may empty the cache, where pickers leave their files, but not this folder.
const keptFile = (id: string): File => new File(Paths.document, 'uploads', id);

export async function keepFile(id: string, { uri }: LocalFile): Promise<void> {
  const kept = keptFile(id);
  kept.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(kept, { overwrite: true });
}

export async function openKeptFile(id: string, contentType: FileType): Promise<LocalFile | undefined> {
  const content = keptFile(id);
  return content.exists ? { uri: content.uri, contentType, content } : undefined;
}

export async function removeKeptFile(id: string): Promise<void> {
  const kept = keptFile(id);
  if (kept.exists) kept.delete();
}

export function uploadForm({ uri, contentType }: LocalFile): FormData {
  const form = new FormData();
  // React Native streams a part that is described like this from the disk.
  const part: unknown = { uri, type: contentType, name: `upload.${FILE_EXTENSIONS[contentType]}` };
  form.append(FILE_FIELD, part as Blob);
  return form;
}

import { safeFileName } from '@pet-clinic/contracts/file-names';
import type { FileType } from '@pet-clinic/contracts/media';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LocalFile } from './local-file';

const FOLDER = 'downloads';

const fileNamed = (name: string, contentType: FileType): File =>
  new File(Paths.cache, FOLDER, safeFileName(name, contentType));

export function findDownload(name: string, contentType: FileType): LocalFile | undefined {
  const content = fileNamed(name, contentType);
  return content.exists ? { uri: content.uri, contentType, content } : undefined;
}

export async function saveDownload(
  name: string,
  bytes: ArrayBuffer,
  contentType: FileType,
): Promise<LocalFile> {
  // It takes its name only once it is whole.
  const content = new File(Paths.cache, FOLDER, randomUUID());
  content.create({ intermediates: true });
  content.write(new Uint8Array(bytes));
  await content.move(fileNamed(name, contentType), { overwrite: true });
  return { uri: content.uri, contentType, content };
}

export function clearDownloads(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

/** Opens the share sheet with a copy that is named after `title`. A browser downloads it. */
export async function shareFile({ uri, contentType }: LocalFile, title: string): Promise<void> {
  const copy = new File(Paths.cache, FOLDER, 'shared', safeFileName(title, contentType));
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: contentType, dialogTitle: title });
}

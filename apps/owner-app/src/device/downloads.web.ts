import { safeFileName } from '@pet-clinic/contracts/file-names';
import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { FileType } from '@pet-clinic/contracts/media';

import { browserFile } from './browser-file';
import type { LocalFile } from './local-file';

// A browser may be shared, so its downloads live in memory only.
export const findDownload = (): LocalFile | undefined => undefined;
export const clearDownloads = (): void => undefined;

export const saveDownload = (_name: string, bytes: ArrayBuffer, contentType: FileType): Promise<LocalFile> =>
  browserFile(bytes, contentType);

export async function shareFile({ content, contentType }: LocalFile, title: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = safeFileName(title, contentType);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

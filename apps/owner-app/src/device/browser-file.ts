import type { FileType } from '@pet-clinic/contracts/media';

import type { LocalFile } from './local-file';

/** Its address is a data URL, since a `blob:` one would keep a private file in memory after sign-out. */
export function browserFile(bytes: BlobPart, contentType: FileType): Promise<LocalFile> {
  const content = new Blob([bytes], { type: contentType });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ uri: String(reader.result), contentType, content });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

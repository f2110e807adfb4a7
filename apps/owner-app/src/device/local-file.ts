import type { FileType } from '@pet-clinic/contracts/media';

/** A file that is on this device. */
export interface LocalFile {
  /** What a picture or a phone's PDF view loads. */
  uri: string;
  contentType: FileType;
  content: Blob;
}

import type { FileType } from '@pet-clinic/contracts/media';

/** A file that is on this device. */
export interface LocalFile {
  /** What a picture or a phone's PDF view loads. */
  uri: string;
  contentType: FileType;
  content: Blob;
}

export type FileSource = 'camera' | 'gallery' | 'files';

/** A file as the owner chose it, before any check. */
export interface ChosenFile {
  name: string;
  sizeBytes: number;
  firstBytes(count: number): Promise<Uint8Array>;
  asPdf(): Promise<LocalFile>;
  /** Draws it again, upright and no longer than `maxEdge`, which leaves its GPS data behind. */
  asPicture(contentType: FileType, maxEdge: number): Promise<LocalFile>;
}

export const JPEG_QUALITY = 0.85;

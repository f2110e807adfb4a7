import type { FileType } from './media';

/** How many of a file's first bytes `uploadTypeOf` needs. */
export const SIGNATURE_BYTES = 12;

const SIGNATURES: [start: RegExp, uploadedAs: FileType][] = [
  [/^%PDF/, 'application/pdf'],
  [/^\x89PNG/, 'image/png'],
  [/^\xff\xd8\xff/, 'image/jpeg'],
  // HEIC, AVIF and WebP, in which phones also keep photos.
  [/^[^]{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avif)|^RIFF[^]{4}WEBP/, 'image/jpeg'],
];

/** The type that a file with these first bytes has once the device has converted it. */
export function uploadTypeOf(firstBytes: Uint8Array): FileType | undefined {
  const start = String.fromCharCode(...firstBytes);
  return SIGNATURES.find(([signature]) => signature.test(start))?.[1];
}

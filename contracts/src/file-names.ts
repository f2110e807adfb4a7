import { FILE_EXTENSIONS, type FileType } from './media';

// A name holds 255 bytes on a phone, and one character can take four.
const MAX_CHARACTERS = 60;

/** A name that every phone and computer accepts, which keeps the title's words in any script. */
export function safeFileName(title: string, contentType: FileType): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  const name = [...words].slice(0, MAX_CHARACTERS).join('').trim();
  return `${name || 'file'}.${FILE_EXTENSIONS[contentType]}`;
}

import * as z from 'zod';

export const MAX_FILE_BYTES = 10 * 2 ** 20;
export const MAX_ACCOUNT_BYTES = 2 * 2 ** 30;
/** A file that nothing has referred to for this long is removed. */
export const UNUSED_FILE_DAYS = 7;

/** The multipart field that carries an upload. */
export const FILE_FIELD = 'file';

const FILE_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type FileType = (typeof FILE_TYPES)[number];

export const FILE_EXTENSIONS: Record<FileType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export const FILE_PROBLEMS = {
  empty_file: 'That file is empty. Choose another.',
  file_too_large: 'That file is larger than 10 MB. Choose a smaller one.',
  unsupported_file: 'That file is not a JPEG, PNG or PDF. Choose another.',
} as const;
export type FileProblem = keyof typeof FILE_PROBLEMS;

/** The code of the 422 for keys that the server does not hold. Its `keys` name the files to send again. */
export const UNKNOWN_FILE = 'unknown_file';

export const isFileType = (type: unknown): type is FileType => FILE_TYPES.some((known) => known === type);

export function fileProblem(sizeBytes: number, contentType: string | null | undefined): FileProblem | null {
  if (sizeBytes === 0) return 'empty_file';
  if (sizeBytes > MAX_FILE_BYTES) return 'file_too_large';
  return isFileType(contentType) ? null : 'unsupported_file';
}

export const storedFileSchema = z.object({
  key: z.string(),
  contentType: z.enum(FILE_TYPES),
  sizeBytes: z.int(),
});
export type StoredFile = z.output<typeof storedFileSchema>;

import { createHash } from 'node:crypto';

import {
  FILE_PROBLEMS,
  type FileProblem,
  fileProblem,
  isFileType,
  MAX_FILE_BYTES,
  type StoredFile,
} from '@pet-clinic/contracts/media';
import { fileTypeFromBuffer } from 'file-type';

import type { FileStorage } from './storage';
import { Refusal } from '../common/refusal';

const HEAD_BYTES = 4100;
const STATUSES: Record<FileProblem, number> = { empty_file: 422, file_too_large: 413, unsupported_file: 415 };

const refusalFor = (problem: FileProblem): Refusal =>
  new Refusal(STATUSES[problem], problem, FILE_PROBLEMS[problem]);

/** Measures, hashes and types the bytes on their way to storage. The caller removes a refused file. */
export async function writeChecked(
  storage: FileStorage,
  key: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<{ file: StoredFile; digest: string }> {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* measured(): AsyncIterable<Uint8Array> {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_BYTES) throw refusalFor('file_too_large');
      if (head.length < HEAD_BYTES) head = Buffer.concat([head, chunk], Math.min(sizeBytes, HEAD_BYTES));
      hash.update(chunk);
      yield chunk;
    }
  }
  await storage.write(key, measured());

  const contentType = (await fileTypeFromBuffer(head))?.mime.replace('apng', 'png');
  if (!isFileType(contentType)) throw refusalFor(fileProblem(sizeBytes, contentType) ?? 'unsupported_file');
  return { file: { key, contentType, sizeBytes }, digest: hash.digest('hex') };
}

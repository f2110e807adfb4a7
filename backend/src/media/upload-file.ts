import {
  FILE_FIELD,
  MAX_ACCOUNT_BYTES,
  type StoredFile,
  UNUSED_FILE_DAYS,
} from '@pet-clinic/contracts/media';
import type { FastifyRequest } from 'fastify';

import { removeFile } from './clean-up';
import { storageOf } from './storage';
import { type Uploader, uploaderName } from './uploader';
import { writeChecked } from './write-checked';
import { type Backend, type Snapshot, snapshotOf } from '../common/backend';
import { newId } from '../common/ids';
import { identify, ownerWrite } from '../common/owner-write';
import { invalid, limitReached, Refusal } from '../common/refusal';

async function* chunksOf(request: FastifyRequest): AsyncIterable<Uint8Array> {
  const notAForm = invalid({ [FILE_FIELD]: `Send the file as the multipart field "${FILE_FIELD}".` });
  try {
    const part = await request.file();
    if (part?.fieldname !== FILE_FIELD) throw notAForm;
    yield* part.file;
  } catch {
    throw notAForm;
  } finally {
    // A sender that is still writing hears a refusal only if the rest of its body is read.
    request.raw.unpipe().resume();
  }
}

async function markStored(
  { db, now }: Snapshot,
  file: StoredFile,
  requestKey?: string | null,
): Promise<StoredFile> {
  await db
    .updateTable('files')
    .set({ ...file, state: 'stored', requestKey, unusedSince: now })
    .where('key', '=', file.key)
    .where('state', '=', 'arriving')
    .returning('key')
    .executeTakeFirstOrThrow(() => new Refusal(503, 'unavailable', 'The upload took too long. Try again.'));
  return file;
}

async function receive(
  backend: Backend,
  request: FastifyRequest,
  uploader: Uploader,
  keep: (file: StoredFile, digest: string) => Promise<StoredFile>,
): Promise<StoredFile> {
  const { db, now } = snapshotOf(backend);
  const key = newId();
  await db
    .insertInto('files')
    .values({ key, uploader: uploaderName(uploader), state: 'arriving', unusedSince: now })
    .execute();
  try {
    const { file, digest } = await writeChecked(storageOf(backend), key, chunksOf(request));
    return await keep(file, digest);
  } finally {
    // A refused upload, or the repeat of an earlier one, is still arriving.
    const unwanted = await db
      .updateTable('files')
      .set({ state: 'discarded' })
      .where('key', '=', key)
      .where('state', '<>', 'stored')
      .returning('key')
      .executeTakeFirst();
    if (unwanted) await removeFile(backend, key);
  }
}

async function requireRoom({ db }: Snapshot, userId: string, { sizeBytes }: StoredFile): Promise<void> {
  const { usedBytes } = await db
    .selectFrom('files')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('usedBytes'))
    .where('uploader', '=', uploaderName({ userId }))
    .where('state', '=', 'stored')
    .executeTakeFirstOrThrow();
  if ((usedBytes ?? 0) + sizeBytes <= MAX_ACCOUNT_BYTES) return;
  throw limitReached(
    `An account can hold at most 2 GB of uploads. Deleting a record frees its space after ${UNUSED_FILE_DAYS} days.`,
  );
}

export function uploadForOwner(backend: Backend, request: FastifyRequest): Promise<StoredFile> {
  const { userId, key: requestKey } = identify(request);
  return receive(backend, request, { userId }, (file, digest) =>
    ownerWrite(
      backend,
      request,
      async (unit) => {
        await requireRoom(unit, userId, file);
        return markStored(unit, file, requestKey);
      },
      digest,
    ),
  );
}

export function uploadForClinic(backend: Backend, request: FastifyRequest): Promise<StoredFile> {
  return receive(backend, request, request.reach, (file) => markStored(snapshotOf(backend), file));
}

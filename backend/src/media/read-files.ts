import { FILE_EXTENSIONS, type StoredFile } from '@pet-clinic/contracts/media';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import { storageOf } from './storage';
import { uploaderName } from './uploader';
import type { Backend, Snapshot } from '../common/backend';
import type { Database, Tables } from '../common/database/tables';
import { notFound } from '../common/refusal';
import { authenticateOwner } from '../identity';

function storedFiles(db: Database): SelectQueryBuilder<Tables, 'files', StoredFile> {
  return db.selectFrom('files').select(['key', 'contentType', 'sizeBytes']).where('state', '=', 'stored');
}

export async function describeFiles(
  { db }: Snapshot,
  keys: readonly string[],
): Promise<Map<string, StoredFile>> {
  const files = await storedFiles(db)
    .where('key', '=', sql<string>`any (${keys})`)
    .execute();
  return new Map(files.map((file) => [file.key, file]));
}

function findPublic({ db }: Backend, key: string): Promise<StoredFile | undefined> {
  return storedFiles(db)
    .where('key', '=', key)
    .where(sql<SqlBool>`exists (select from file_uses where key = files.key and pet_id is null)`)
    .executeTakeFirst();
}

/** An owner reads the files of the pets that they have, and uploads that they have yet to attach. */
async function requireOwn(backend: Backend, request: FastifyRequest, key: string): Promise<StoredFile> {
  await authenticateOwner(backend, request);
  const { userId } = request;
  return storedFiles(backend.db)
    .where('key', '=', key)
    .where(
      sql<SqlBool>`(uploader = ${uploaderName({ userId })} and not was_attached or exists (
        select from file_uses join pets on pets.id = pet_id
        where key = files.key and owner_id = ${userId} and deleted_at is null))`,
    )
    .executeTakeFirstOrThrow(() => notFound('file'));
}

export async function sendFile(
  backend: Backend,
  request: FastifyRequest,
  reply: FastifyReply,
  key: string,
): Promise<FastifyReply> {
  const publicFile = await findPublic(backend, key);
  const { contentType, sizeBytes } = publicFile ?? (await requireOwn(backend, request, key));
  const content = await storageOf(backend).read(key);
  if (publicFile) {
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    reply.header('cross-origin-resource-policy', 'cross-origin');
  }
  // A PDF can carry scripts, so a browser must never run an upload as a page of this site.
  const disposition = contentType === 'application/pdf' ? 'attachment' : 'inline';
  return reply
    .type(contentType)
    .header('content-length', sizeBytes)
    .header('content-disposition', `${disposition}; filename="${key}.${FILE_EXTENSIONS[contentType]}"`)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(content);
}

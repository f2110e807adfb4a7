import type { IssuedKey, KeySummary, NewKey } from '@pet-clinic/contracts/clinic-system';
import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { FastifyRequest } from 'fastify';

import { requireKnownClinic } from './reach';
import type { Backend, Snapshot } from '../common/backend';
import { bearerDigest } from '../common/bearer';
import { digestOf, newId, newSecret } from '../common/ids';
import { pageById } from '../common/paging';
import { notFound, Refusal } from '../common/refusal';

const SUMMARY_COLUMNS = ['id', 'clinicId', 'label', 'createdAt'] as const;

export async function issueKey(snapshot: Snapshot, { clinicId, label }: NewKey): Promise<IssuedKey> {
  if (clinicId) await requireKnownClinic(snapshot, clinicId);
  // The prefix lets secret scanners, and people, tell what a leaked string is.
  const key = `pck_${newSecret()}`;
  const summary = await snapshot.db
    .insertInto('clinicKeys')
    .values({ id: newId(), keyHash: digestOf(key), clinicId, label, createdAt: snapshot.now })
    .returning(SUMMARY_COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...summary, key };
}

export function listKeys({ db }: Snapshot, page: PageQuery): Promise<Paged<KeySummary>> {
  return pageById(
    db.selectFrom('clinicKeys').select(SUMMARY_COLUMNS).where('revokedAt', 'is', null),
    page,
    'oldest first',
  );
}

export async function revokeKey({ db, now }: Snapshot, id: string): Promise<void> {
  await db
    .updateTable('clinicKeys')
    .set({ revokedAt: now })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('key'));
}

export async function authenticateKey({ db }: Backend, request: FastifyRequest): Promise<void> {
  request.reach = await db
    .selectFrom('clinicKeys')
    .select(['id as keyId', 'clinicId'])
    .where('keyHash', '=', bearerDigest(request))
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new Refusal(401, 'unauthorized', 'The key is missing, unknown or revoked.'),
    );
}

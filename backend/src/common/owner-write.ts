import { IDEMPOTENCY_HEADER } from '@pet-clinic/contracts/common';
import { DAY_MS } from '@pet-clinic/contracts/india-time';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Backend } from './backend';
import { forgetOldRows } from './database/forget-old-rows';
import { digestOf } from './ids';
import { invalid } from './refusal';
import { transact, type Work } from './unit-of-work';

const MAX_KEY_LENGTH = 255;
const KEY_LIFETIME_MS = 30 * DAY_MS;

export interface RequestIdentity {
  userId: string;
  key: string | null;
  fingerprint: string;
}

/** `content` stands in for the body of a request that has no JSON one, such as an upload. */
export function identify(request: FastifyRequest, content?: string): RequestIdentity {
  const key = (request.method === 'POST' && String(request.headers[IDEMPOTENCY_HEADER] ?? '')) || null;
  if (key && key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `A request key can be at most ${MAX_KEY_LENGTH} characters.` });
  }
  const body = request.routeOptions.schema?.body ? JSON.stringify(request.body) : content;
  return { userId: request.userId, key, fingerprint: key ? digestOf(`${request.url} ${body}`) : '' };
}

/**
 * Runs an owner's change under their lock. A POST's result is stored with its Idempotency-Key in the same
 * transaction, so a repeat gets that result and does no work. A refusal stores nothing.
 */
export function ownerWrite<Result>(
  backend: Backend,
  request: FastifyRequest,
  work: Work<Result>,
  content?: string,
): Promise<Result> {
  const { userId, key, fingerprint } = identify(request, content);
  return transact(backend, async (unit) => {
    const { earlier } = await unit.db
      .selectNoFrom(
        sql<string | null>`begin_owner_write(${userId}, ${key}, ${fingerprint})::text`.as('earlier'),
      )
      .executeTakeFirstOrThrow();
    if (earlier !== null) return JSON.parse(earlier) as Result;

    const result = await work(unit);
    if (key) {
      await unit.db
        .insertInto('idempotencyKeys')
        .values({ userId, key, fingerprint, result: JSON.stringify(result ?? null), createdAt: unit.now })
        .execute();
    }
    return result;
  });
}

export const forgetOldRequestKeys = forgetOldRows('idempotencyKeys', 'createdAt', KEY_LIFETIME_MS);

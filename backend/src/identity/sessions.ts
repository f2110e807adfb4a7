import { DAY_MS, epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { FastifyRequest } from 'fastify';

import { findSession } from './find-session';
import type { Backend, Snapshot } from '../common/backend';
import { bearerDigest } from '../common/bearer';
import { forgetOldRows } from '../common/database/forget-old-rows';
import { digestOf, newSecret } from '../common/ids';
import { Refusal } from '../common/refusal';

const IDLE_LIFETIME_MS = 90 * DAY_MS;
// Writing the time of last use on every request would make each read a write.
const TOUCH_INTERVAL_MS = MINUTE_MS;

export async function openSession({ db, now }: Snapshot, userId: string): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digestOf(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function closeSession({ db }: Backend, request: FastifyRequest): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', bearerDigest(request)).execute();
}

export async function authenticateOwner({ db, clock }: Backend, request: FastifyRequest): Promise<void> {
  const tokenHash = bearerDigest(request);
  const now = clock.now();
  const session = await findSession(db, tokenHash);
  const idleMs = now.getTime() - epochMs(session?.lastUsedAt ?? 0);
  if (!session || idleMs > IDLE_LIFETIME_MS)
    throw new Refusal(401, 'unauthorized', 'Sign in again to continue.');

  if (idleMs > TOUCH_INTERVAL_MS) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
  }
  request.userId = session.userId;
}

export const forgetIdleSessions = forgetOldRows('sessions', 'lastUsedAt', IDLE_LIFETIME_MS);

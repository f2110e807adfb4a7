import { DAY_MS, epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { Selectable } from 'kysely';

import { forgetOldRows } from '../common/database/forget-old-rows';
import type { Tables } from '../common/database/tables';
import { digestOf } from '../common/ids';
import { type Refusal, tooMany } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

export const LOCK_MS = 15 * MINUTE_MS;

export const codeDigest = (phone: string, code: string, sentAt: number): string =>
  digestOf(`${phone} ${sentAt} ${code}`);

export const phoneLocked = (waitMs: number): Refusal =>
  tooMany('phone_locked', 'Too many wrong codes. Wait a while, then ask for a new one.', waitMs);

/** Takes the phone's row, so that its limits hold across processes, and refuses a locked phone. */
export async function beginAttempt(
  { db, now }: UnitOfWork,
  phone: string,
): Promise<Selectable<Tables['signInAttempts']>> {
  const attempts = await db
    .insertInto('signInAttempts')
    .values({ phone, sentAt: '[]', touchedAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ touchedAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const waitMs = epochMs(attempts.lockedUntil ?? 0) - now.getTime();
  if (waitMs > 0) throw phoneLocked(waitMs);
  return attempts;
}

export const forgetOldAttempts = forgetOldRows('signInAttempts', 'touchedAt', DAY_MS);

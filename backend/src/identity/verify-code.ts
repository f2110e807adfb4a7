import type { SignedIn } from '@pet-clinic/contracts/identity';
import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import type { Updateable } from 'kysely';

import { findOrCreateOwner } from './profile';
import { openSession } from './sessions';
import { beginAttempt, codeDigest, LOCK_MS, phoneLocked } from './sign-in-attempts';
import type { Backend } from '../common/backend';
import type { Tables } from '../common/database/tables';
import { Refusal } from '../common/refusal';
import { transact, type UnitOfWork } from '../common/unit-of-work';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_WRONG_TRIES = 5;

const wrongCode = (message: string): Refusal => new Refusal(422, 'wrong_code', message);

/** Answers a refusal in place of throwing it, so that the wrong try is committed. */
async function spendCode(unit: UnitOfWork, phone: string, code: string): Promise<Refusal | undefined> {
  const { codeHash, sentAt, wrongTries } = await beginAttempt(unit, phone);
  const now = unit.now.getTime();
  const sent = sentAt.at(-1) ?? 0;
  const record = (change: Updateable<Tables['signInAttempts']>): Promise<unknown> =>
    unit.db.updateTable('signInAttempts').set(change).where('phone', '=', phone).execute();

  if (codeHash === null || now - sent >= CODE_LIFETIME_MS) {
    return wrongCode('That code is no longer valid. Ask for a new one.');
  }
  if (codeHash === codeDigest(phone, code, sent)) {
    await record({ codeHash: null, wrongTries: 0 });
    return undefined;
  }
  if (wrongTries + 1 < MAX_WRONG_TRIES) {
    await record({ wrongTries: wrongTries + 1 });
    return wrongCode('That code is not right. Check it and try again.');
  }
  await record({ codeHash: null, wrongTries: 0, lockedUntil: new Date(now + LOCK_MS) });
  return phoneLocked(LOCK_MS);
}

export async function verifyCode(backend: Backend, phone: string, code: string): Promise<SignedIn> {
  const outcome = await transact(backend, async (unit) => {
    const refusal = await spendCode(unit, phone, code);
    if (refusal) return refusal;
    const user = await findOrCreateOwner(unit, phone);
    return { token: await openSession(unit, user.id), user, isNew: !user.name || !user.city };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

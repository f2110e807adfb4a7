import { sql } from 'kysely';

import type { Backend, Snapshot } from './backend';
import type { Events } from './events';

/** One open transaction. Use its `db` alone: the embedded database has no second connection. */
export interface UnitOfWork extends Snapshot {
  announce<Name extends keyof Events>(name: Name, event: Events[Name]): Promise<void>;
  /** For calls to the outside world. A task that fails is logged, and a job must finish its work. */
  afterCommit(task: (backend: Backend) => Promise<unknown>): void;
}

export type Work<Result> = (unit: UnitOfWork) => Promise<Result>;

export type Reactions = {
  [Name in keyof Events]?: (unit: UnitOfWork, event: Events[Name]) => Promise<unknown>;
};

export async function transact<Result>(backend: Backend, work: Work<Result>): Promise<Result> {
  const followUps: Parameters<UnitOfWork['afterCommit']>[0][] = [];
  const result = await backend.db.transaction().execute((db) => {
    const unit: UnitOfWork = {
      db,
      now: backend.clock.now(),
      afterCommit: (task) => followUps.push(task),
      async announce(name, event) {
        for (const subject of backend.subjects) await subject.reactions?.[name]?.(unit, event);
      },
    };
    return work(unit);
  });
  for (const task of followUps) {
    await task(backend).catch((err: unknown) => backend.log.warn({ err }, 'A follow-up is left for its job'));
  }
  return result;
}

/** Every change to an owner's things takes this lock before any other, which also makes their limits exact. */
export async function lockOwner({ db }: UnitOfWork, userId: string): Promise<void> {
  await sql`select lock_owner(${userId})`.execute(db);
}

export function withOwnerLock<Result>(backend: Backend, userId: string, work: Work<Result>): Promise<Result> {
  return transact(backend, async (unit) => {
    await lockOwner(unit, userId);
    return work(unit);
  });
}

/** Makes other transactions that ask for the same name wait until this one ends. */
export async function lockName({ db }: UnitOfWork, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

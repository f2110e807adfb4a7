import type { FastifyBaseLogger } from 'fastify';

import type { Database } from './database/tables';
import type { Providers } from './providers';
import type { Subject } from './subject';

export type Mode = 'demo' | 'live';

/** The only source of the time that rules read. */
export interface Clock {
  now(): Date;
}

/** The business named on invoices. */
export interface Seller {
  name: string;
  address: string;
  gstin: string;
}

export interface Backend {
  db: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  mode: Mode;
  dataDir: string;
  seller: Seller;
  providers: Providers;
  subjects: readonly Subject[];
}

/** What a read needs: a database or transaction, and one instant for all its rules. */
export interface Snapshot {
  db: Database;
  now: Date;
}

export const snapshotOf = ({ db, clock }: Backend): Snapshot => ({ db, now: clock.now() });

import type { ColumnType, Kysely } from 'kysely';

/** Reads as an ISO string in UTC, so that a row is ready to send. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** A jsonb column. It is written as JSON text, since the driver would send an array as a SQL array. */
export type Json<Value> = ColumnType<Value, string, string>;

/** Every subject adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  installation: { mode: string };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    result: Json<unknown>;
    createdAt: Timestamp;
  };
}

export type Database = Kysely<Tables>;

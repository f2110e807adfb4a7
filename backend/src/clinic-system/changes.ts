import type { Change, ChangesPage } from '@pet-clinic/contracts/clinic-system';
import type { PageQuery } from '@pet-clinic/contracts/common';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Reach } from './reach';
import { type Backend, type Snapshot, snapshotOf } from '../common/backend';
import { readCursor, writeCursor } from '../common/paging';

/** Turns rows of `changes`, given by id, into the `data` of their feed items, keyed by that id. */
export type ChangeReader = (snapshot: Snapshot, changeIds: number[]) => Promise<Map<number, Change['data']>>;

declare module '../common/subject' {
  interface Subject {
    changeReaders?: Partial<Record<Change['type'], ChangeReader>>;
  }
}

/** The `owner` of a feed item, for a query that joins `users`. */
export const feedOwner = sql`json_build_object('id', users.id, 'name', users.name, 'phone', users.phone)`;

const positionSchema = z.tuple([z.int().min(0)]);

interface ChangeRow {
  id: number;
  position: number;
  type: Change['type'];
  resourceId: string;
}

/** A clinic's changes come from its own indexes, so a quiet clinic does not read through everyone else's. */
async function changesBetween(
  { db }: Backend,
  { clinicId }: Reach,
  after: number,
  end: number,
  limit: number,
): Promise<ChangeRow[]> {
  const audiences =
    clinicId === null ? [sql`true`] : [sql`clinic_ids[1] = ${clinicId}`, sql`clinic_ids[2] = ${clinicId}`];
  const runs = audiences.map(
    (audience) => sql`(
      select id, position, type, resource_id from changes
      where ${audience} and position > ${after} and position <= ${end} order by position limit ${limit})`,
  );
  const page = sql<ChangeRow>`select * from (${sql.join(runs, sql` union all `)}) found order by position limit ${limit}`;
  return (await page.execute(db)).rows;
}

export async function readChanges(
  backend: Backend,
  reach: Reach,
  { cursor, limit }: PageQuery,
): Promise<ChangesPage> {
  const [after] = readCursor(cursor, positionSchema) ?? [0];
  const { end } = await backend.db
    .selectNoFrom(sql<number>`number_new_changes()`.as('end'))
    .executeTakeFirstOrThrow();
  const rows = await changesBetween(backend, reach, after, end, limit);

  const dataById = new Map<number, Change['data']>();
  for (const [type, read] of backend.subjects.flatMap((subject) =>
    Object.entries(subject.changeReaders ?? {}),
  )) {
    const ids = rows.filter((row) => row.type === type).map((row) => row.id);
    if (ids.length > 0) (await read(snapshotOf(backend), ids)).forEach((data, id) => dataById.set(id, data));
  }
  return {
    items: rows.map(({ id, type, resourceId }) => ({ type, id: resourceId, data: dataById.get(id) ?? {} })),
    nextCursor: writeCursor([rows[limit - 1]?.position ?? end]),
  };
}

import type { Change, ChangesPage } from '@pet-clinic/contracts/clinic-system';
import type { PageQuery } from '@pet-clinic/contracts/common';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Reach } from './reach';
import { type Backend, type Snapshot, snapshotOf } from '../common/backend';
import { readCursor, writeCursor } from '../common/paging';
import { lockName, transact, type UnitOfWork } from '../common/unit-of-work';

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

/** Numbers the changes that have committed since the last reader came, and answers the last position. */
async function numberNewChanges(unit: UnitOfWork): Promise<number> {
  await lockName(unit, 'changes');
  const { last } = await unit.db
    .selectFrom('changes')
    .select(sql<number>`coalesce(max(position), 0)`.as('last'))
    .executeTakeFirstOrThrow();
  const { numAffectedRows } = await sql`
    update changes set position = ${last} + waiting.rank
    from (select id, row_number() over (order by id) as rank from changes where position is null) waiting
    where changes.id = waiting.id`.execute(unit.db);
  return last + Number(numAffectedRows);
}

export async function readChanges(
  backend: Backend,
  reach: Reach,
  { cursor, limit }: PageQuery,
): Promise<ChangesPage> {
  const [after] = readCursor(cursor, positionSchema) ?? [0];
  const end = await transact(backend, numberNewChanges);
  const rows = await backend.db
    .selectFrom('changes')
    .select(['id', 'position', 'type', 'resourceId'])
    .where('position', '>', after)
    .where('position', '<=', end)
    .$if(reach.clinicId !== null, (query) => query.where(sql<boolean>`${reach.clinicId} = any (clinic_ids)`))
    .orderBy('position')
    .limit(limit)
    .execute();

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

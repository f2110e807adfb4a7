import type { Invoice } from '@pet-clinic/contracts/invoices';
import { sql } from 'kysely';

import { type ChangeReader, feedOwner } from '../clinic-system';

/** The invoice as it was when paid in the app, with its owner as they are now. */
export const readInvoiceChanges: ChangeReader = async ({ db }, changeIds) => {
  const { rows } = await sql<{ id: number; snapshot: Invoice; owner: object }>`
    select changes.id, snapshot, ${feedOwner} as owner
    from changes join users on users.id = snapshot ->> 'userId'
    where changes.id = any (${changeIds})`.execute(db);
  return new Map(rows.map(({ id, snapshot, owner }) => [id, { ...snapshot, owner }]));
};

import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import type { Payment } from '@pet-clinic/contracts/payments';

import type { Snapshot } from '../common/backend';
import type { Database } from '../common/database/tables';
import { pageById } from '../common/paging';

export function readPayment(db: Database, id: string): Promise<Payment> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function listPayments({ db }: Snapshot, userId: string, page: PageQuery): Promise<Paged<Payment>> {
  return pageById(db.selectFrom('payments').selectAll().where('userId', '=', userId), page, 'newest first');
}

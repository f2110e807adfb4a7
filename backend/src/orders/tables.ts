import type { Order } from '@pet-clinic/contracts/orders';
import type { ColumnType, Generated } from 'kysely';

import type { Json, Timestamp } from '../common/database/tables';

interface Columns {
  reference: Generated<string>;
  address: ColumnType<Order['address'], string, null>;
  lines: Json<Order['lines']>;
  history: ColumnType<Order['history'], never, never>;
  promisedBy: Timestamp;
  holdUntil: Timestamp | null;
  createdAt: Timestamp;
  changedAt: Timestamp;
}

declare module '../common/database/tables' {
  interface Tables {
    orders: Omit<Order, keyof Columns | 'paymentState' | 'canCancel'> & Columns;
  }
}

import { closeOrdersOfAccount } from './close-account';
import { readOrderChanges } from './order-changes';
import { clinicRoutes, ownerRoutes } from './routes';
import { settleOrder } from './settle-order';
import type { Subject } from '../common/subject';

export const orders: Subject = {
  name: 'Orders',
  ownerRoutes,
  clinicRoutes,
  reactions: { accountDeleted: closeOrdersOfAccount },
  payables: { order: settleOrder },
  changeReaders: { order: readOrderChanges },
};

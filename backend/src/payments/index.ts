import { repairPayments } from './repair-payments';
import { ownerRoutes } from './routes';
import type { Subject } from '../common/subject';

export { requireExpectedTotal } from './expected-total';
export { EXPIRED_HOLD, hasRunOut } from './hold-expiry';
export { notPayable, type Payable, requireGateway } from './payable';
export { recordStorePayment } from './record-store-payment';
export { refundItem } from './refund';

export const payments: Subject = { name: 'Payments', ownerRoutes, jobs: [repairPayments] };

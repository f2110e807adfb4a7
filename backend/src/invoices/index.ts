import { reactions } from './reactions';
import { ownerRoutes } from './routes';
import type { Subject } from '../common/subject';

export const invoices: Subject = { name: 'Invoices', ownerRoutes, reactions };

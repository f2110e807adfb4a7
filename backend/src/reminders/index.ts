import { reactions } from './reactions';
import { ownerRoutes } from './routes';
import type { Subject } from '../common/subject';

export const reminders: Subject = { name: 'Reminders', ownerRoutes, reactions };

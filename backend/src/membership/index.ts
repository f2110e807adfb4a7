import { cancelMemberships } from './cancel-memberships';
import { clinicRoutes, ownerRoutes, publicRoutes } from './routes';
import type { Subject } from '../common/subject';

export { putPlan } from './plans';

export const membership: Subject = {
  name: 'Membership',
  publicRoutes,
  ownerRoutes,
  clinicRoutes,
  reactions: { accountDeleted: cancelMemberships },
};

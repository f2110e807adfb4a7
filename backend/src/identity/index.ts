import { ownerRoutes, publicRoutes } from './routes';
import { forgetIdleSessions } from './sessions';
import { forgetOldAttempts } from './sign-in-attempts';
import { forgetOldRequestKeys } from '../common/owner-write';
import type { Subject } from '../common/subject';

export { findOrCreateOwner, updateOwner } from './profile';
export { authenticateOwner } from './sessions';

export const identity: Subject = {
  name: 'Account',
  publicRoutes,
  ownerRoutes,
  jobs: [forgetIdleSessions, forgetOldAttempts, forgetOldRequestKeys],
};

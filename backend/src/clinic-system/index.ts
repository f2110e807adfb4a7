import { clinicRoutes } from './routes';
import type { Subject } from '../common/subject';

export { type ChangeReader, feedOwner } from './changes';
export { authenticateKey, issueKey } from './keys';
export {
  networkKeyOnly,
  type Reach,
  requireClinic,
  requireOwnerInReach,
  requirePetInReach,
  requireReachOver,
} from './reach';

export const clinicSystem: Subject = { name: 'Keys and changes', clinicRoutes };

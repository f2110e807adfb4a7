import { settleVisit } from './confirm-hold';
import { reactions } from './reactions';
import { clinicRoutes, ownerRoutes } from './routes';
import { readVisitChanges } from './visit-changes';
import type { Subject } from '../common/subject';

export { requireVisit } from './read-visits';

export const booking: Subject = {
  name: 'Visits',
  ownerRoutes,
  clinicRoutes,
  reactions,
  payables: { appointment: settleVisit },
  changeReaders: { appointment: readVisitChanges },
};

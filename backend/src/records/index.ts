import { deleteRecordsOfAccount } from './own-records';
import { clinicRoutes, ownerRoutes } from './routes';
import type { Subject } from '../common/subject';

export { putClinicRecord } from './clinic-records';

export const records: Subject = {
  name: 'Records',
  ownerRoutes,
  clinicRoutes,
  reactions: { accountDeleted: deleteRecordsOfAccount },
};

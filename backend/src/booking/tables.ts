import type { Visit } from '@pet-clinic/contracts/visits';

import type { Timestamp } from '../common/database/tables';

type StoredFields =
  'id' | 'userId' | 'petId' | 'clinicId' | 'clinicName' | 'serviceItemId' | 'serviceName' | 'category';
type StateFields = 'reference' | 'status' | 'payMode' | 'notes' | 'cancelledBy' | 'cancelReason';

declare module '../common/database/tables' {
  interface Tables {
    appointments: Pick<Visit, StoredFields | StateFields> & {
      startsAt: Timestamp;
      endsAt: Timestamp;
      holdUntil: Timestamp | null;
      changedAt: Timestamp;
    };
  }
}

import type { Change } from '@pet-clinic/contracts/clinic-system';
import type { Generated } from 'kysely';

import type { Json, Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    clinicKeys: {
      id: string;
      keyHash: string;
      clinicId: string | null;
      label: string;
      createdAt: Timestamp;
      revokedAt: Timestamp | null;
    };
    checkIns: {
      id: string;
      clinicId: string;
      keyId: string;
      userId: string | null;
      petIds: string[];
      createdAt: Timestamp;
    };
    changes: {
      id: Generated<number>;
      position: number | null;
      type: Change['type'];
      resourceId: string;
      clinicIds: string[];
      snapshot: Json<unknown>;
    };
  }
}

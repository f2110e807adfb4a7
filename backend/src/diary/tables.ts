import type { ServiceCategory } from '@pet-clinic/contracts/clinics';
import type { GeneratedAlways } from 'kysely';

import type { Timestamp } from '../common/database/tables';

interface DiarySpan {
  clinicId: string;
  category: ServiceCategory;
  startsAt: Timestamp;
  endsAt: Timestamp;
}

declare module '../common/database/tables' {
  interface Tables {
    slots: DiarySpan & { capacity: number; taken: GeneratedAlways<number> };
    deskBookings: DiarySpan & {
      externalId: string;
      userId: string | null;
      petId: string | null;
      changedAt: Timestamp;
    };
  }
}

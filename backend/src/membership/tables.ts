import type { Discounts, Plan } from '@pet-clinic/contracts/membership';
import type { Generated } from 'kysely';

import type { Json, Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    plans: Omit<Plan, 'discounts'> & { discounts: Json<Discounts>; retired: boolean };
    memberships: {
      id: string;
      userId: string;
      planId: string;
      planName: string;
      discounts: Json<Discounts>;
      startsOn: string;
      endsOn: string;
      cancelled: Generated<boolean>;
      createdAt: Timestamp;
      transactionId: string | null;
    };
  }
}

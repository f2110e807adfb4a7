import type { Payment } from '@pet-clinic/contracts/payments';
import type { Generated } from 'kysely';

import type { Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    payments: Omit<Payment, 'createdAt'> & {
      settled: Generated<boolean>;
      refundDue: Generated<boolean>;
      createdAt: Timestamp;
    };
  }
}

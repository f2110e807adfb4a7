import type { Invoice } from '@pet-clinic/contracts/invoices';

import type { Json, Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    invoices: Omit<Invoice, 'lines' | 'issuedAt' | 'paymentState'> & {
      lines: Json<Invoice['lines']>;
      issuedAt: Timestamp;
    };
  }
}

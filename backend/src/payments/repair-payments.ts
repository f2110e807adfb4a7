import { sql } from 'kysely';

import { finishPayment } from './finish-payment';
import type { Job } from '../common/subject';

/** Finishes the charges and refunds that a crash or a silent gateway left open. */
export const repairPayments: Job = {
  name: 'repair payments',
  everyMs: 15_000,
  async run(backend) {
    const unfinished = await backend.db
      .selectFrom('payments')
      .select('id')
      .where(sql<boolean>`status = 'created' or refund_due`)
      .execute();
    for (const { id } of unfinished) {
      await finishPayment(backend, id).catch((err: unknown) =>
        backend.log.warn({ err, paymentId: id }, 'A payment is still unfinished'),
      );
    }
  },
};

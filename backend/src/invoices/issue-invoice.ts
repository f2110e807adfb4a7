import { type Invoice, sumOfLines } from '@pet-clinic/contracts/invoices';
import { sql } from 'kysely';

import { newId } from '../common/ids';
import type { UnitOfWork } from '../common/unit-of-work';

type NewInvoice = Pick<Invoice, 'userId' | 'sourceType' | 'sourceId' | 'lines' | 'status'> &
  Partial<Pick<Invoice, 'paidVia' | 'clinicId' | 'externalId'>>;

/** Takes the next number, and copies the owner's and the clinic's names as they are today. */
export async function issueInvoice({ db, now }: UnitOfWork, invoice: NewInvoice): Promise<void> {
  await db
    .insertInto('invoices')
    .values({
      ...invoice,
      id: newId(),
      number: sql`next_invoice_number(${now})`,
      billedTo: sql`(select name from users where id = ${invoice.userId})`,
      clinicName: sql`(select name from clinics where id = ${invoice.clinicId ?? null})`,
      lines: JSON.stringify(invoice.lines),
      totalPaise: sumOfLines(invoice.lines),
      issuedAt: now,
    })
    .execute();
}

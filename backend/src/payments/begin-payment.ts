import { requireExpectedTotal } from './expected-total';
import { requireGateway, settleItem } from './payable';
import { markSavepoint } from './savepoint';
import type { Backend } from '../common/backend';
import type { PaidItem } from '../common/events';
import { newId } from '../common/ids';
import type { UnitOfWork } from '../common/unit-of-work';

/**
 * Records the intent to charge before any money moves, and answers the payment's id. An item that is paid,
 * or being paid, gives its earlier payment, so that pressing Pay again never starts a second charge.
 */
export async function beginPayment(
  backend: Backend,
  unit: UnitOfWork,
  item: PaidItem,
  expectedTotalPaise?: number,
): Promise<string> {
  const earlier = await unit.db
    .selectFrom('payments')
    .select('id')
    .where((payment) => payment.and(item))
    .where((payment) => payment.or([payment('status', '=', 'created'), payment('settled', '=', true)]))
    .executeTakeFirst();
  if (earlier) return earlier.id;

  requireGateway(backend);
  const undoRehearsal = await markSavepoint(unit);
  const { totalPaise } = await settleItem(backend, unit, item);
  await undoRehearsal();
  requireExpectedTotal(totalPaise, expectedTotalPaise);

  const id = newId();
  await unit.db
    .insertInto('payments')
    .values({ ...item, id, amountPaise: totalPaise, status: 'created', createdAt: unit.now })
    .execute();
  return id;
}

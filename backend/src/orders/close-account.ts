import { epochMs } from '@pet-clinic/contracts/india-time';

import { cancelAndRefundOrder } from './cancel-order';
import { ordersOf } from './read-orders';
import type { Events } from '../common/events';
import { indiaMomentText } from '../common/moment-text';
import { Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

function stillOnItsWay(promisedBy: string, now: Date): Refusal {
  const message = 'An order can no longer be cancelled. You can delete your account once it is delivered';
  return epochMs(promisedBy) > now.getTime()
    ? new Refusal(422, 'too_late', `${message}, which is due on ${indiaMomentText(promisedBy)}.`, {
        possibleAt: promisedBy,
      })
    : new Refusal(422, 'too_late', `${message}.`);
}

export async function closeOrdersOfAccount(
  unit: UnitOfWork,
  { userId }: Events['accountDeleted'],
): Promise<void> {
  const open = await ordersOf(unit, userId)
    .where('status', 'not in', ['delivered', 'cancelled'])
    .orderBy('promisedBy', 'desc')
    .execute();
  const onItsWay = open.find(({ status }) => status === 'packed' || status === 'out_for_delivery');
  if (onItsWay) throw stillOnItsWay(onItsWay.promisedBy, unit.now);

  for (const order of open) await cancelAndRefundOrder(unit, order, 'owner', 'account_deleted');
  await unit.db.updateTable('orders').set({ address: null }).where('userId', '=', userId).execute();
}

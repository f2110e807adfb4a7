import type { UnitOfWork } from '../common/unit-of-work';

/** The row stays, without anything that names a person, because invoices and visits refer to it. */
export async function deleteAccount(unit: UnitOfWork, userId: string): Promise<void> {
  await unit.announce('accountDeleted', { userId });
  await unit.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await unit.db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
  await unit.db
    .updateTable('users')
    .set({ phone: null, name: null, city: null, pushToken: null, deletedAt: unit.now })
    .where('id', '=', userId)
    .execute();
}

import type { Paged, PageQuery } from '@pet-clinic/contracts/common';
import {
  type Address,
  type AddressPatch,
  MAX_ADDRESSES,
  type NewAddress,
} from '@pet-clinic/contracts/delivery';

import type { Snapshot } from '../common/backend';
import type { Events } from '../common/events';
import { newId } from '../common/ids';
import { pageById } from '../common/paging';
import { limitReached, notFound } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

export function listAddresses({ db }: Snapshot, userId: string, page: PageQuery): Promise<Paged<Address>> {
  return pageById(db.selectFrom('addresses').selectAll().where('userId', '=', userId), page, 'oldest first');
}

export function requireAddress({ db }: Snapshot, userId: string, id: string): Promise<Address> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where((address) => address.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('address'));
}

export async function addAddress(unit: UnitOfWork, userId: string, details: NewAddress): Promise<Address> {
  const { items } = await listAddresses(unit, userId, { limit: MAX_ADDRESSES });
  if (items.length >= MAX_ADDRESSES) {
    throw limitReached(`An account can have at most ${MAX_ADDRESSES} addresses.`);
  }
  return unit.db
    .insertInto('addresses')
    .values({ ...details, id: newId(), userId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function changeAddress(
  { db }: UnitOfWork,
  userId: string,
  id: string,
  patch: AddressPatch,
): Promise<Address> {
  return db
    .updateTable('addresses')
    .set({ ...patch, userId })
    .where((address) => address.and({ id, userId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('address'));
}

/** Orders keep their own copy, so none is affected. */
export async function removeAddress(unit: UnitOfWork, userId: string, id: string): Promise<void> {
  await requireAddress(unit, userId, id);
  await unit.db.deleteFrom('addresses').where('id', '=', id).execute();
}

export async function deleteAddressesOfAccount(
  { db }: UnitOfWork,
  { userId }: Events['accountDeleted'],
): Promise<void> {
  await db.deleteFrom('addresses').where('userId', '=', userId).execute();
}

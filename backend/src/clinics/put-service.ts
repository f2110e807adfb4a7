import type { ServiceItem, ServicePush } from '@pet-clinic/contracts/clinics';

import type { Snapshot } from '../common/backend';

/** Visits keep the name, length and price that they were booked with. */
export function putService({ db }: Snapshot, id: string, service: ServicePush): Promise<ServiceItem> {
  return db
    .insertInto('serviceItems')
    .values({ id, ...service })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(service))
    .returningAll()
    .executeTakeFirstOrThrow();
}

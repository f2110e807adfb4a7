import { type CityPincodes, type DeliveryOffer, deliveryPromise } from '@pet-clinic/contracts/delivery';
import { matchCity } from '@pet-clinic/contracts/places';
import { sql } from 'kysely';

import { listCities } from '../clinics';
import type { Snapshot } from '../common/backend';
import { Refusal } from '../common/refusal';
import { lockName, type UnitOfWork } from '../common/unit-of-work';

export async function offerDelivery({ db, now }: Snapshot, pincode: string): Promise<DeliveryOffer> {
  const row = await db
    .selectFrom('servedPincodes')
    .select('city')
    .where('pincode', '=', pincode)
    .executeTakeFirst();
  return row ? { served: true, promisedBy: deliveryPromise(now).toISOString() } : { served: false };
}

export async function requireServed(snapshot: Snapshot, pincode: string): Promise<void> {
  if ((await offerDelivery(snapshot, pincode)).served) return;
  throw new Refusal(422, 'pincode_not_served', `We do not deliver to ${pincode}. Choose another address.`);
}

/** Steps from city to city in the index, without reading each one's pincodes. */
export async function listServedCities({ db }: Snapshot): Promise<string[]> {
  const { rows } = await sql<{ city: string }>`
    with recursive served as (
      select min(city) as city from served_pincodes
      union all
      select (select min(city) from served_pincodes where city > served.city) from served where city is not null)
    select city from served where city is not null order by city`.execute(db);
  return rows.map((row) => row.city);
}

/** Replaces a city's list. An empty list ends delivery there. */
export async function putPincodes(unit: UnitOfWork, pushed: CityPincodes): Promise<CityPincodes> {
  await lockName(unit, 'pincodes');
  // "BANGALORE" replaces Bengaluru's list and does not start one of its own.
  const known = [...(await listServedCities(unit)), ...(await listCities(unit))];
  const city = matchCity(pushed.city, known) ?? pushed.city;
  const pincodes = [...new Set(pushed.pincodes)].sort();

  await unit.db.deleteFrom('servedPincodes').where('city', '=', city).execute();
  await sql`insert into served_pincodes select unnest(${pincodes}::text[]), ${city}`.execute(unit.db);
  return { city, pincodes };
}

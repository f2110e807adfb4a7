import type { Clinic, ServiceItem } from '@pet-clinic/contracts/clinics';
import { indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Snapshot } from '../common/backend';

export function listClinics({ db, now }: Snapshot): Promise<Clinic[]> {
  // Yesterday's closure still decides whether a period that passes midnight is open.
  const yesterday = shiftDate(indiaDate(now), -1);
  return db
    .selectFrom('clinics')
    .selectAll()
    .select((clinic) =>
      jsonArrayFrom(
        clinic
          .selectFrom('clinicClosures')
          .select(['date', 'reason'])
          .whereRef('clinicId', '=', 'clinics.id')
          .where('date', '>=', yesterday)
          .orderBy('date'),
      ).as('closures'),
    )
    .where('retired', '=', false)
    .orderBy('city')
    .orderBy('name')
    .execute();
}

export async function listCities({ db }: Snapshot): Promise<string[]> {
  const rows = await db
    .selectFrom('clinics')
    .select('city')
    .distinct()
    .where('retired', '=', false)
    .orderBy('city')
    .execute();
  return rows.map((row) => row.city);
}

export function listServices({ db }: Snapshot): Promise<ServiceItem[]> {
  return db
    .selectFrom('serviceItems')
    .selectAll()
    .where('retired', '=', false)
    .orderBy('category')
    .orderBy('pricePaise')
    .orderBy('name')
    .execute();
}

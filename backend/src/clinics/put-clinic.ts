import type { Conflicts } from '@pet-clinic/contracts/clinic-system';
import type { Clinic, ClinicPush } from '@pet-clinic/contracts/clinics';
import { matchCity } from '@pet-clinic/contracts/places';

import type { UnitOfWork } from '../common/unit-of-work';
import { bookingsOffSale, lockDiary } from '../diary';
import { listCities } from './read-network';

export async function putClinic(
  unit: UnitOfWork,
  id: string,
  { closures, ...pushed }: ClinicPush,
): Promise<Clinic & Conflicts> {
  await lockDiary(unit, id);
  // "BANGALORE" joins Bengaluru and does not found a city of its own.
  const city = matchCity(pushed.city, await listCities(unit)) ?? pushed.city;
  const clinic = { ...pushed, city, hours: JSON.stringify(pushed.hours) };
  await unit.db
    .insertInto('clinics')
    .values({ id, ...clinic })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(clinic))
    .execute();

  await unit.db.deleteFrom('clinicClosures').where('clinicId', '=', id).execute();
  if (closures.length > 0) {
    await unit.db
      .insertInto('clinicClosures')
      .values(closures.map((closure) => ({ clinicId: id, ...closure })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return { ...pushed, id, city, closures, ...(await bookingsOffSale(unit, id)) };
}

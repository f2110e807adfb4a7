import { at, ok, type World } from './world';

export const DAY = '2027-03-03';

/** A clinic with its own key and slots on `DAY`, a grooming service, and an owner with a dog. */
export async function diaryScene(world: World, rows: Parameters<World['slots']>[2], serviceFields = {}) {
  const clinic = await world.clinic();
  const service = await world.service(serviceFields);
  const owner = await world.owner();
  const pet = await world.pet(owner);
  ok(await world.slots(clinic.id, DAY, rows));
  const wish = { petId: pet.id, clinicId: clinic.id, serviceItemId: service.id, payMode: 'clinic' };
  const where = `clinicId=${clinic.id}&serviceItemId=${service.id}`;
  const slots = async (date = DAY): Promise<{ capacity: number; booked: number; available: boolean }[]> =>
    ok(await world.api.get(`/slots?${where}&category=grooming&date=${date}`)).items;

  return {
    clinic,
    service,
    owner,
    pet,
    where,
    slots,
    key: await world.key(clinic.id),
    path: `/clinics/${clinic.id}`,
    book: (clock: string, fields = {}) =>
      owner.post('/appointments', { ...wish, start: at(DAY, clock), ...fields }),
    booked: async () => (await slots()).map((slot) => slot.booked),
    available: async (date = DAY) => (await slots(date)).map((slot) => slot.available),
  };
}

import { at, type Client, ok, type World } from './world';

/** The day after TEST_NOW. */
export const DAY = '2027-03-02';

export const listOf = async (client: Client, path: string): Promise<any[]> =>
  ok(await client.get(path)).items;

/** A clinic of its own with grooming slots on DAY, and one owner with a dog. */
export async function bookingScene(world: World, rows: Parameters<World['slots']>[2], serviceFields = {}) {
  const clinic = await world.clinic();
  const service = await world.service(serviceFields);
  ok(await world.slots(clinic.id, DAY, rows));

  async function newOwner() {
    const client = await world.owner();
    const pet = await world.pet(client);
    const request = (clock: string, fields = {}) => ({
      petId: pet.id,
      clinicId: clinic.id,
      serviceItemId: service.id,
      start: at(DAY, clock),
      payMode: 'clinic',
      ...fields,
    });
    const book = (clock: string, fields = {}) => client.post('/appointments', request(clock, fields));
    const hold = async (clock: string, fields = {}) =>
      ok(await book(clock, { payMode: 'online', ...fields }));
    const pay = ({ id }: { id: string }, headers = {}) =>
      client.post('/payments', { purpose: 'appointment', refId: id }, headers);
    const read = async ({ id }: { id: string }) => ok(await client.get(`/appointments/${id}`));
    return {
      ...client,
      pet,
      request,
      book,
      hold,
      pay,
      read,
      cancel: ({ id }: { id: string }) => client.post(`/appointments/${id}/cancel`),
      move: ({ id }: { id: string }, clock: string, fields = {}) =>
        client.post(`/appointments/${id}/reschedule`, { start: at(DAY, clock), ...fields }),
      async bookPaid(clock: string, fields = {}) {
        const visit = await hold(clock, fields);
        ok(await pay(visit));
        return read(visit);
      },
    };
  }

  async function booked(clinicId: string = clinic.id) {
    const slots = await listOf(world.api, `/slots?clinicId=${clinicId}&category=grooming&date=${DAY}`);
    return slots.map((slot) => slot.booked);
  }

  return { clinic, service, owner: await newOwner(), newOwner, booked };
}

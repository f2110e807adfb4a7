import { randomUUID } from 'node:crypto';

import { bookingScene, DAY } from './booking-scene';
import { PNG } from './files';
import { asBuyer, HOME } from './shop-scene';
import { at, ok, type World } from './world';

export const RECORD = { type: 'vaccination', title: 'Rabies', date: '2027-02-01', nextDueDate: '2028-02-01' };
export const REMINDER = { type: 'custom', title: 'Deworming', dueAt: at(DAY, '09:00'), repeatDays: 30 };
export const PLAN = { name: 'Care', durationDays: 30, pricePaise: 9_900, discounts: { grooming: 10 } };
export const LINES = [{ desc: 'Ear drops', qty: 2, amountPaise: 40_000 }];
export const CLOCKS = ['12:00', '13:00', '14:00', '15:00', '16:00', '17:00', '18:00'];

/** A clinic with its key, and an owner with at least two of everything, so that each list has a second page. */
export async function routeScene(world: World) {
  const { clinic, service, owner } = await bookingScene(
    world,
    CLOCKS.map((clock) => [clock, 9]),
  );
  const [desk, network] = [await world.key(clinic.id), await world.key()];
  const product = await world.product({}, { stock: 1_000 });
  const planId = randomUUID();
  ok(await world.push(`/plans/${planId}`, PLAN));
  ok(await world.push('/pincodes/Bengaluru', { pincodes: [HOME.pincode] }));
  ok(await owner.patch('/me', { name: 'Asha Rao', city: 'Pune' }));

  const create = async (path: string, body: object): Promise<string> => ok(await owner.post(path, body)).id;
  const buyer = await asBuyer(owner, product.sku);
  const petPath = `/pets/${owner.pet.id}`;
  const visit = await owner.bookPaid('12:00');
  const bill = { userId: owner.user.id, lines: LINES };

  /** What the other scene's owner and clinic must never reach. */
  const secrets = {
    user: owner.user.id,
    phone: owner.phone,
    pet: owner.pet.id,
    sparePet: (await world.pet(owner)).id,
    visit: visit.id,
    spareVisit: ok(await owner.book('13:00')).id,
    hold: (await owner.hold('14:00')).id,
    photo: await world.upload(owner, PNG),
    clinicFile: await world.upload(desk),
    record: await create(`${petPath}/records`, RECORD),
    spareRecord: await create(`${petPath}/records`, RECORD),
    reminder: await create(`${petPath}/reminders`, REMINDER),
    address: buyer.address.id,
    spareAddress: await create('/addresses', HOME),
    order: (await buyer.orderPaid()).id,
    spareOrder: (await buyer.orderPaid()).id,
    invoice: ok(await desk.put(`/clinics/${clinic.id}/invoices/unpaid`, bill)).id,
    membership: await create('/memberships', { planId, receipt: `demo:${randomUUID()}` }),
    renewal: await create('/memberships', { planId, receipt: `demo:${randomUUID()}` }),
  };

  const newcomer = `+9197${owner.phone.slice(-8)}`;
  return {
    tokens: {
      anyone: '',
      owner: owner.token,
      leaver: (await world.owner()).token,
      clinic: desk.token,
      network: network.token,
    },
    secrets,
    clinic,
    service,
    product,
    planId,
    spareKey: ok(await network.post('/keys', {})).id as string,
    signIn: { phone: newcomer, code: ok(await world.api.post('/auth/otp', { phone: newcomer })).demoCode },
  };
}

export type RouteScene = Awaited<ReturnType<typeof routeScene>>;

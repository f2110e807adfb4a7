import { DAY } from './booking-scene';
import { fileForm, PDF } from './files';
import { CLOCKS, LINES, PLAN, RECORD, REMINDER, type RouteScene } from './route-scene';
import { HOME } from './shop-scene';
import { TEST_NOW } from './test-server';
import { at } from './world';

export interface Call {
  caller: keyof RouteScene['tokens'];
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

const as =
  (caller: Call['caller']) =>
  (params?: Call['params'], body?: unknown): Call => ({ caller, params, body });
const [anyone, owner, desk, network] = [as('anyone'), as('owner'), as('clinic'), as('network')];
const asking = (query: Call['query']): Call => ({ caller: 'anyone', query });

/** A request that succeeds for each route, when they are sent in this order. */
export function validCalls(scene: RouteScene): Record<string, Call> {
  const { secrets: own, clinic, service, product, planId } = scene;
  const wish = { clinicId: clinic.id, serviceItemId: service.id };
  const cart = { addressId: own.address, lines: [{ sku: product.sku, qty: 1 }] };
  const record = { ...RECORD, fileKeys: [own.photo] };
  const seat = (clock: string) => ({ serviceCategory: 'grooming', start: at(DAY, clock), durationMin: 30 });
  const pushed = { id: clinic.id, externalId: 'ext-1' };

  return {
    'GET /health': anyone(),
    'GET /config': anyone(),
    'GET /clinics': anyone(),
    'GET /services': anyone(),
    'GET /plans': anyone(),
    'GET /slots': asking({ ...wish, category: 'grooming', date: DAY }),
    'GET /availability/days': asking(wish),
    'GET /availability/earliest': asking({ serviceItemId: service.id }),
    'GET /availability/alternatives': asking({ ...wish, start: at(DAY, '12:00') }),
    'GET /products': asking({ q: 'kibble' }),
    'GET /products/{id}': anyone({ id: product.id }),
    'GET /brands': anyone(),
    'GET /collections': anyone(),
    'GET /delivery': asking({ pincode: HOME.pincode }),
    'GET /delivery/cities': anyone(),
    'POST /auth/verify': anyone({}, scene.signIn),
    'POST /auth/otp': anyone({}, { phone: '9600000000' }),
    'POST /demo/clock': anyone({}, { now: TEST_NOW }),
    'POST /demo/payments': anyone({}, { next: 'success' }),
    'POST /demo/faults': anyone({}, { method: 'GET', path: '/nowhere', respond: 409 }),
    'POST /demo/clinic-keys': anyone({}, { clinicId: clinic.id }),

    'GET /me': owner(),
    'PATCH /me': owner({}, { name: 'Asha', city: 'Pune' }),
    'POST /media': owner({}, fileForm(PDF)),
    'GET /media/{key}': owner({ key: own.photo }),
    'GET /pets': owner(),
    'POST /pets': owner({}, { name: 'Misty', species: 'cat', photoKey: own.photo }),
    'GET /pets/{id}': owner({ id: own.pet }),
    'PATCH /pets/{id}': owner({ id: own.pet }, { photoKey: own.photo }),
    'DELETE /pets/{id}': owner({ id: own.sparePet }),
    'POST /appointments/quote': owner({}, { serviceItemId: service.id }),
    'POST /appointments': owner({}, { ...wish, petId: own.pet, start: at(DAY, '15:00'), payMode: 'clinic' }),
    'GET /appointments': owner(),
    'GET /appointments/{id}': owner({ id: own.visit }),
    'POST /appointments/{id}/reschedule': owner({ id: own.visit }, { start: at(DAY, '16:00') }),
    'POST /appointments/{id}/reminder': owner({ id: own.visit }),
    'POST /appointments/{id}/pay-at-clinic': owner({ id: own.hold }),
    'POST /appointments/{id}/cancel': owner({ id: own.spareVisit }),
    'GET /pets/{id}/records': owner({ id: own.pet }),
    'POST /pets/{id}/records': owner({ id: own.pet }, record),
    'GET /records/{id}': owner({ id: own.record }),
    'PATCH /records/{id}': owner({ id: own.record }, record),
    'DELETE /records/{id}': owner({ id: own.spareRecord }),
    'GET /reminders': owner(),
    'GET /pets/{id}/reminders': owner({ id: own.pet }),
    'POST /pets/{id}/reminders': owner({ id: own.pet }, REMINDER),
    'PATCH /reminders/{id}': owner({ id: own.reminder }, { done: true }),
    'DELETE /reminders/{id}': owner({ id: own.reminder }),
    'GET /addresses': owner(),
    'POST /addresses': owner({}, HOME),
    'PATCH /addresses/{id}': owner({ id: own.spareAddress }, { label: 'Office' }),
    'DELETE /addresses/{id}': owner({ id: own.spareAddress }),
    'POST /orders/quote': owner({}, cart),
    'POST /orders': owner({}, cart),
    'GET /orders': owner(),
    'GET /orders/{id}': owner({ id: own.order }),
    'POST /orders/{id}/cancel': owner({ id: own.spareOrder }),
    'POST /payments': owner({}, { purpose: 'invoice', refId: own.invoice }),
    'GET /payments': owner(),
    'GET /invoices': owner(),
    'GET /invoices/{id}': owner({ id: own.invoice }),
    'GET /invoices/{id}/pdf': owner({ id: own.invoice }),
    'GET /memberships': owner(),
    'POST /memberships': owner({}, { planId, receipt: `demo:${planId}` }),

    'GET /clinic-system/keys': network(),
    'POST /clinic-system/keys': network({}, { clinicId: clinic.id }),
    'DELETE /clinic-system/keys/{id}': network({ id: scene.spareKey }),
    'PUT /clinic-system/services/{id}': network({ id: service.id }, service),
    'PUT /clinic-system/plans/{id}': network({ id: planId }, PLAN),
    'PUT /clinic-system/products/{id}': network({ id: product.id }, product),
    'PUT /clinic-system/collections/{id}': network({ id: 'new' }, { name: 'New', productIds: [product.id] }),
    'PUT /clinic-system/stock': network({}, { items: [{ sku: product.sku, stock: 1_000 }] }),
    'PUT /clinic-system/pincodes/{city}': network({ city: HOME.city }, { pincodes: [HOME.pincode] }),
    'POST /clinic-system/orders/{id}/status': network({ id: own.order }, { status: 'delivered' }),
    'GET /clinic-system/changes': desk(),
    'POST /clinic-system/media': desk({}, fileForm(PDF)),
    'PUT /clinic-system/clinics/{id}': desk(
      { id: clinic.id },
      {
        ...clinic,
        id: undefined,
        hours: { mon: [{ opens: '09:00', closes: '13:00' }] },
        closures: [{ date: '2027-03-09' }],
      },
    ),
    'PUT /clinic-system/clinics/{id}/slots': desk(
      { id: clinic.id },
      { from: DAY, to: DAY, slots: CLOCKS.map((clock) => ({ ...seat(clock), capacity: 9 })) },
    ),
    'PUT /clinic-system/clinics/{id}/desk-bookings/{externalId}': desk(pushed, {
      ...seat('17:00'),
      petId: own.pet,
    }),
    'DELETE /clinic-system/clinics/{id}/desk-bookings/{externalId}': desk(pushed),
    'PUT /clinic-system/clinics/{id}/records/{externalId}': desk(pushed, {
      ...RECORD,
      petId: own.pet,
      visitId: own.visit,
      fileKeys: [own.clinicFile],
    }),
    'DELETE /clinic-system/clinics/{id}/records/{externalId}': desk(pushed),
    'PUT /clinic-system/clinics/{id}/invoices/{externalId}': desk(pushed, { userId: own.user, lines: LINES }),
    'GET /clinic-system/clinics/{id}/invoices/{externalId}': desk(pushed),
    'POST /clinic-system/appointments/{id}/status': desk({ id: own.visit }, { status: 'completed' }),
    'POST /clinic-system/clinics/{id}/check-ins': desk({ id: clinic.id }, { phone: own.phone }),

    'POST /auth/sign-out': { caller: 'leaver' },
    'DELETE /me': owner(),
  };
}

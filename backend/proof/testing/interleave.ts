import { indiaDate, MINUTE_MS, shiftDate } from '@pet-clinic/contracts/india-time';

import { diceFor } from './dice';
import type { Fleet } from './fleet';
import { findViolations } from './invariants';
import { clockAfter, outcomeOf, range, signUpOwners } from './scene';
import { at, ok, type Reply } from '../../testing/world';

const WAVES = 12;
const WAVE_SIZE = 24;
const DIARY_MINUTES = 240;
const CAPACITY = 2;

/**
 * Sends waves of simultaneous requests at two small diaries, and stops at the first wave that breaks an
 * invariant. The seed fixes the rolls; the order in which requests land is the machine's.
 */
export async function interleave(fleet: Fleet, seed: number, from: Date) {
  const { below, pick } = diceFor(seed);
  const date = shiftDate(indiaDate(from.getTime()), 3);
  let now = from;
  await fleet.setNow(now.toISOString());
  const world = fleet.world();
  const { token: key } = await world.key();
  const owners = await signUpOwners(fleet, 12);
  const clinics = await Promise.all(range(2).map(() => world.clinic()));
  const services = await Promise.all([30, 45, 60, 90].map((durationMin) => world.service({ durationMin })));
  const visits: { id: string; token: string; isHold: boolean }[] = [];

  const via = (token?: string) => fleet.client(below(2), token);
  const someStart = () => at(date, clockAfter(30 * below(DIARY_MINUTES / 30)));
  const someDeskBooking = () => `/clinic-system/clinics/${pick(clinics).id}/desk-bookings/desk-${below(2)}`;
  // Favouring the latest visits makes different requests meet on one visit.
  const someVisit = () => pick(visits.slice(-10));
  const someHold = () => pick(visits.filter(({ isHold }) => isHold).slice(-5));

  // Every claim starts on the half hour, so recutting slots of the same capacity cannot overfill one.
  const push = (clinicId: string, minutes: number) =>
    via(key).put(`/clinic-system/clinics/${clinicId}/slots`, {
      from: date,
      to: date,
      slots: range(DIARY_MINUTES / minutes).map((slot) => ({
        serviceCategory: 'grooming',
        start: at(date, clockAfter(slot * minutes)),
        durationMin: minutes,
        capacity: CAPACITY,
      })),
    });

  async function book(payMode: string) {
    const { token, petId } = pick(owners);
    const wanted = {
      petId,
      clinicId: pick(clinics).id,
      serviceItemId: pick(services).id,
      start: someStart(),
    };
    const reply = await via(token).post('/appointments', { ...wanted, payMode });
    if (reply.status === 201) visits.push({ id: reply.body.id, token, isHold: payMode === 'online' });
    return reply;
  }

  async function pay(next: string) {
    const { id, token } = someHold();
    const api = via(token);
    ok(await api.post('/demo/payments', { next, delayMs: below(60) }));
    return api.post('/payments', { purpose: 'appointment', refId: id });
  }

  const change = (action: string, { id, token } = someVisit(), body = {}) =>
    via(token).post(`/appointments/${id}/${action}`, body);

  const moves = {
    book: () => book('clinic'),
    hold: () => book('online'),
    pay: () => pay('success'),
    fail: () => pay('failed'),
    payAtClinic: () => change('pay-at-clinic', someHold()),
    cancel: () => change('cancel', pick(visits.slice(-25))),
    clinicCancel: () =>
      via(key).post(`/clinic-system/appointments/${someVisit().id}/status`, {
        status: 'cancelled',
        reason: 'Vet away',
      }),
    reschedule: () => change('reschedule', someVisit(), { start: someStart(), clinicId: pick(clinics).id }),
    desk: () =>
      via(key).put(someDeskBooking(), {
        serviceCategory: 'grooming',
        start: someStart(),
        durationMin: pick([30, 60]),
      }),
    deskCancel: () => via(key).delete(someDeskBooking()),
    push: () => push(pick(clinics).id, pick([15, 30])),
    // Until the wave ends only one process hears of it, so they disagree about which holds have run out.
    expire() {
      now = new Date(now.getTime() + 6 * MINUTE_MS);
      return via().post('/demo/clock', { now: now.toISOString() });
    },
  } satisfies Record<string, () => Promise<Reply>>;
  type Move = keyof typeof moves;
  const menu = [...Object.keys(moves), 'hold', 'hold', 'pay', 'pay', 'cancel', 'reschedule'] as Move[];

  for (const { id } of clinics) ok(await push(id, 30));
  const outcomes: string[] = [];
  for (const wave of range(WAVES)) {
    await Promise.all(
      range(WAVE_SIZE).map(async () => {
        // An opening rush of holds gives the other moves something to work on.
        const move = wave === 0 ? 'hold' : pick(menu);
        outcomes.push(`${move} ${outcomeOf(await moves[move]())}`);
      }),
    );
    await fleet.setNow(now.toISOString());
    const violations = await findViolations(fleet, now);
    if (violations.length > 0) return { outcomes, violations, now };
  }
  return { outcomes, violations: [], now };
}

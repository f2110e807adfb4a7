import { type Fleet, query } from './fleet';

// Reads the tables alone, so that a fault in the guard's own views and functions cannot hide itself.
const VIOLATIONS = `
  with seated as (
    select id::text, pet_id, clinic_id, category, tstzrange(starts_at, ends_at) as span, status = 'confirmed' as is_firm
    from appointments where status = 'confirmed' or (status = 'pending_payment' and hold_until > $1)
    union all
    select external_id::text, pet_id, clinic_id, category, tstzrange(starts_at, ends_at), true from desk_bookings
  ), counted as (
    select slot.clinic_id || ' ' || slot.starts_at as name, slot.capacity, slot.taken, seats.*
    from slots slot, lateral (
      select count(*) as claimed, count(*) filter (where is_firm) as firm from seated
      where clinic_id = slot.clinic_id and category = slot.category
        and span && tstzrange(slot.starts_at, slot.ends_at)) seats
  ), kept as (
    select charge.reference, payment.ref_id, payment.status, payment.refund_due
    from demo_charges charge left join payments payment on payment.id = charge.reference
    where charge.status = 'success' and not charge.refunded
  )
  select 'slot oversold' as rule, name as subject from counted where claimed > capacity
  union all
  select 'seat counter wrong', name from counted where taken <> firm
  union all
  select 'pet in two places', one.pet_id::text
  from seated one join seated other on one.pet_id = other.pet_id and one.id < other.id and one.span && other.span
  union all
  select 'charge with no visit or refund', reference from kept
  where not exists (
    select from appointments visit
    where visit.id = kept.ref_id and visit.status = 'confirmed' and visit.pay_mode = 'online')
  union all
  select 'visit charged twice', ref_id::text from kept group by ref_id having count(*) > 1
  union all
  select 'online visit confirmed unpaid', id::text from appointments visit
  where status = 'confirmed' and pay_mode = 'online' and not exists (select from kept where ref_id = visit.id)
  union all
  select 'payment differs from the gateway', payment.id::text
  from payments payment left join demo_charges charge on charge.reference = payment.id
  where payment.refund_due
    or payment.status is distinct from case when charge.refunded then 'refunded' else charge.status end`;

/** Call it while no request is under way, as a charge and its record are separate commits. */
export const findViolations = (
  fleet: Fleet,
  now = new Date(),
): Promise<{ rule: string; subject: string }[]> => query(fleet, VIOLATIONS, [now]);

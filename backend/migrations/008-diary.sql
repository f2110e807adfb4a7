create table slots (
  clinic_id id not null references clinics,
  category id not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  capacity int not null check (capacity >= 0),
  -- Confirmed visits and desk bookings, kept by triggers. Holds run out by themselves, so they are
  -- counted at the moment of asking.
  taken int not null default 0 check (taken >= 0),
  is_full boolean not null generated always as (taken >= capacity) stored,
  primary key (clinic_id, category, starts_at),
  check (ends_at > starts_at and ends_at <= starts_at + interval '12 hours')
) with (fillfactor = 80);
create index slots_with_room on slots (clinic_id, category, starts_at) where not is_full;

-- Three consonants and four digits are easy to read over the phone. The multiplier shares no factor
-- with 80,000,000, so neighbours look unalike and no reference repeats.
create sequence visit_numbers maxvalue 79999999;
create function next_visit_reference() returns text language plpgsql as $$
declare
  letters constant text := 'BCDFGHJKLMNPQRSTVWXZ';
  n int := nextval('visit_numbers') * 49443223 % 80000000;
begin
  return substr(letters, n / 4000000 + 1, 1) || substr(letters, n / 200000 % 20 + 1, 1)
    || substr(letters, n / 10000 % 20 + 1, 1) || '-' || lpad((n % 10000)::text, 4, '0');
end $$;

create table appointments (
  id id primary key,
  reference text not null default next_visit_reference(),
  user_id id not null references users,
  pet_id id not null references pets,
  clinic_id id not null references clinics,
  clinic_name text not null,
  service_item_id id not null references service_items,
  service_name text not null,
  category id not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  status text not null check (status in ('pending_payment', 'confirmed', 'completed', 'cancelled', 'no_show')),
  pay_mode text not null check (pay_mode in ('online', 'clinic')),
  price_paise int not null,
  discount_paise int not null,
  notes text not null default '',
  hold_until timestamptz,
  cancelled_by text,
  cancel_reason text,
  history jsonb not null default '[]',
  created_at timestamptz not null,
  -- The server's clock at the latest write. Triggers read it in place of the database's clock.
  changed_at timestamptz not null,
  check ((hold_until is not null) = (status = 'pending_payment')),
  check (ends_at > starts_at and ends_at <= starts_at + interval '12 hours')
);
create index on appointments (user_id, starts_at);
create index appointments_confirmed on appointments (clinic_id, category, starts_at) where status = 'confirmed';
create index appointments_held on appointments (clinic_id, category, starts_at, ends_at, hold_until)
  where status = 'pending_payment';

create table desk_bookings (
  clinic_id id not null references clinics,
  external_id id not null,
  user_id id references users,
  pet_id id references pets,
  category id not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  changed_at timestamptz not null,
  primary key (clinic_id, external_id),
  check ((user_id is null) = (pet_id is null)),
  check (ends_at > starts_at and ends_at <= starts_at + interval '12 hours')
);
create index on desk_bookings (clinic_id, category, starts_at);
create index on desk_bookings (user_id, starts_at) where user_id is not null;

-- Everything that takes seats. A claim with a hold_until stops counting at that instant.
create view claims as
  select id::text, null::text as external_id, user_id, pet_id, clinic_id, category, starts_at, ends_at,
    hold_until, changed_at
  from appointments where status = 'confirmed'
  union all
  select id::text, null, user_id, pet_id, clinic_id, category, starts_at, ends_at, hold_until, changed_at
  from appointments where status = 'pending_payment'
  union all
  select null, external_id::text, user_id, pet_id, clinic_id, category, starts_at, ends_at,
    null::timestamptz, changed_at
  from desk_bookings;

-- Nothing lasts over 12 hours, which gives an index scan its lower bound.
create function touches(starts_at timestamptz, ends_at timestamptz, span_start timestamptz, span_end timestamptz)
returns boolean language sql stable as $$
  select starts_at < span_end and starts_at > span_start - interval '12 hours' and ends_at > span_start
$$;

-- The end of the last day that can be booked: today and 30 days more.
create function booking_horizon(at timestamptz) returns timestamptz language sql immutable as $$
  select india_midnight(india_date(at) + 31)
$$;

create function is_bookable_start(start timestamptz, at timestamptz) returns boolean language sql stable as $$
  select start > at and start < booking_horizon(at)
$$;

-- One clinic's slots of one category, as they stand at an instant.
create function slot_seats(clinic text, kind text, at timestamptz)
returns table (starts_at timestamptz, ends_at timestamptz, capacity int, is_full boolean, booked int, on_sale boolean)
language sql stable as $$
  select slot.starts_at, slot.ends_at, slot.capacity, slot.is_full,
    slot.taken + (
      select count(*)::int from appointments hold
      where hold.status = 'pending_payment' and hold.clinic_id = clinic and hold.category = kind
        and hold.hold_until > at and touches(hold.starts_at, hold.ends_at, slot.starts_at, slot.ends_at)),
    (select not retired and kind = any (services) from clinics where id = clinic)
      and india_date(slot.starts_at) <> all (array(select date from clinic_closures where clinic_id = clinic))
  from slots slot where slot.clinic_id = clinic and slot.category = kind
$$;

-- How the slots under a stretch of time bear it. Slots never overlap, so lengths that add up mean no gap.
create function span_fit(clinic text, kind text, span_start timestamptz, span_end timestamptz, at timestamptz)
returns table (starts_on_slot boolean, is_covered boolean, on_sale boolean, is_oversold boolean)
language sql stable as $$
  select coalesce(min(starts_at) = span_start, false),
    coalesce(sum(least(ends_at, span_end) - greatest(starts_at, span_start)) = span_end - span_start, false),
    coalesce(bool_and(on_sale), true),
    coalesce(bool_or(booked > capacity), false)
  from slot_seats(clinic, kind, at) where touches(starts_at, ends_at, span_start, span_end)
$$;

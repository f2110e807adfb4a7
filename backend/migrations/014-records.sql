create table records (
  id id primary key,
  pet_id id not null references pets,
  type text not null
    check (type in ('prescription', 'blood_report', 'xray', 'vaccination', 'diagnostic', 'other')),
  title text not null,
  date date not null,
  -- Each file's key, type and size. A stored file never changes.
  files jsonb not null,
  vaccine_name text,
  next_due_date date,
  -- The rest is null on an owner's own record.
  clinic_id id references clinics,
  clinic_name text,
  external_id id,
  visit_id id references appointments,
  unique (clinic_id, external_id),
  check ((clinic_id is null) = (external_id is null))
);
create index on records (pet_id, date, id);
create index on records (pet_id, type, date, id);

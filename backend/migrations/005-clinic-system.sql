create table clinic_keys (
  id id primary key,
  key_hash id not null unique,
  -- Null for a key that reaches the whole network.
  clinic_id id references clinics,
  label text not null,
  created_at timestamptz not null,
  revoked_at timestamptz
);

-- One row for every look-up of a phone number, found or not.
create table check_ins (
  id id primary key,
  clinic_id id not null references clinics,
  key_id id not null references clinic_keys,
  user_id id references users,
  pet_ids text[] not null,
  created_at timestamptz not null
);
create index on check_ins (clinic_id, created_at);
create index on check_ins (user_id, clinic_id);

-- A writer leaves position empty. A reader numbers the committed rows before it reads, so a row that
-- commits late gets a later position, and no cursor can pass it.
create table changes (
  id bigint generated always as identity primary key,
  position bigint unique,
  type text not null,
  resource_id id not null,
  -- The clinics whose keys see the change. Network keys see every change.
  clinic_ids text[] not null,
  snapshot jsonb not null
);

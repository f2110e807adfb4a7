create table pets (
  id id primary key,
  owner_id id not null references users,
  name text not null,
  species text not null check (species in ('dog', 'cat')),
  breed text,
  sex text not null default 'unknown' check (sex in ('m', 'f', 'unknown')),
  dob date,
  weight_kg double precision,
  neutered boolean not null default false,
  photo_key id,
  deleted_at timestamptz
);
create index on pets (owner_id, id);

create table users (
  id id primary key,
  phone text unique,
  name text,
  city text,
  push_token text,
  notifications jsonb not null
    default '{"vaccination": true, "checkup": true, "grooming": true, "custom": true, "earlyNotice": true}',
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((phone is null) = (deleted_at is not null))
);

create table sign_in_attempts (
  phone text primary key,
  code_hash text,
  sent_at jsonb not null default '[]',
  wrong_tries int not null default 0,
  locked_until timestamptz,
  touched_at timestamptz not null
);

create table sessions (
  token_hash id primary key,
  user_id id not null references users,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table idempotency_keys (
  user_id id not null,
  key id not null,
  fingerprint text not null,
  result jsonb not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);

-- The first lock of every change to an owner's things. Answers whether the account still exists.
create function lock_owner(owner text) returns boolean language plpgsql as $$
begin
  return (select deleted_at is null from users where id = owner for no key update);
end $$;

-- Takes the owner's lock and answers the result of an earlier request with this key, if there was one.
create function begin_owner_write(owner text, request_key text, request_fingerprint text) returns jsonb
language plpgsql as $$
declare
  earlier idempotency_keys;
begin
  if not lock_owner(owner) then
    perform refuse(401, 'unauthorized', 'Sign in again to continue.');
  end if;
  select * into earlier from idempotency_keys where user_id = owner and key = request_key;
  if earlier.fingerprint <> request_fingerprint then
    perform refuse(422, 'idempotency_mismatch', 'That request key was already used for a different request.');
  end if;
  return earlier.result;
end $$;

create table reminders (
  id id primary key,
  user_id id not null references users,
  pet_id id not null references pets,
  type text not null check (type in ('vaccination', 'checkup', 'grooming', 'custom')),
  title text not null,
  due_at timestamptz not null,
  repeat_days int check (repeat_days > 0),
  done_at timestamptz,
  -- The owner changed more than its done toggle.
  edited boolean not null default false,
  -- The reminder that finishing this one created. The owner may have deleted it since.
  next_id id,
  -- Made by a completed visit.
  is_aftercare boolean not null default false,
  visit_id id unique references appointments,
  record_id id,
  -- What the record said when last followed, to tell its own changes from those of other records.
  record_vaccine text,
  record_due_date date,
  deleted_at timestamptz,
  -- A clinic can move a record to another pet, while the first still has its reminder.
  unique (record_id, pet_id)
);
create index on reminders (pet_id, due_at, id);
create index on reminders (user_id, done_at);
-- Not partial: before the table has statistics, every query for undeleted rows would walk such an index whole.
create index on reminders (pet_id, done_at, id);
create unique index on reminders (pet_id, type) where is_aftercare and done_at is null and deleted_at is null;

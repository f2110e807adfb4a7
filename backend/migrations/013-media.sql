-- A row is written before its file and removed after it, so the clean-up finds whatever a crash leaves.
create table files (
  key id primary key,
  -- 'owner:<id>', 'clinic:<id>' or 'network'.
  uploader id not null,
  state text not null check (state in ('arriving', 'stored', 'discarded')),
  content_type text,
  size_bytes int,
  -- The Idempotency-Key of an owner's upload.
  request_key id,
  was_attached boolean not null default false,
  -- Null while something refers to the file.
  unused_since timestamptz,
  check (state <> 'stored' or (content_type is not null and size_bytes > 0))
);
create index on files (uploader, state) include (size_bytes);
create index on files (unused_since) where unused_since is not null;

create table file_uses (
  -- 'pet:<id>', 'record:<id>' or 'product:<id>'.
  holder id not null,
  key id not null references files,
  -- The pet whose owner may read the file. Null for a file that anyone may read.
  pet_id id references pets,
  primary key (holder, key)
);
create index on file_uses (key);
create index on file_uses (pet_id);

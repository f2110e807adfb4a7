create table installation (
  mode text not null check (mode in ('demo', 'live')),
  is_only_row boolean primary key default true check (is_only_row)
);

-- Ends the statement with an answer for the caller. The server turns it into an HTTP error.
create function refuse(status int, code text, message text) returns void language plpgsql as $$
begin
  raise exception using errcode = 'PC' || status, message = message, detail = code;
end $$;

create function india_date(moment timestamptz) returns date language sql immutable as $$
  select (moment at time zone interval '05:30')::date
$$;

create function india_midnight(day date) returns timestamptz language sql immutable as $$
  select day::timestamp at time zone interval '05:30'
$$;

-- Ids compare byte by byte, so their order is the same on every database.
create domain id as text collate "C";

-- A sequence would skip a number whenever a transaction rolls back. A row's counter rolls back with it.
create table invoice_counters (
  financial_year int primary key,
  last_serial int not null
);

-- India's financial year runs from 1 April. The counter stays locked until the commit, so take it last.
create function next_invoice_number(at timestamptz) returns text language plpgsql as $$
declare
  first_year constant int := extract(year from india_date(at) - interval '3 months');
  taken int;
begin
  insert into invoice_counters values (first_year, 1)
  on conflict (financial_year) do update set last_serial = invoice_counters.last_serial + 1
  returning last_serial into taken;
  return format('%s-%s/%s', first_year, right((first_year + 1)::text, 2), to_char(taken, 'FM99000000'));
end $$;

create table invoices (
  id id primary key,
  number text not null unique,
  user_id id not null references users,
  billed_to text,
  source_type text not null check (source_type in ('visit', 'order', 'membership')),
  source_id id not null,
  -- These three are set on an invoice that a clinic pushed.
  clinic_id id references clinics,
  clinic_name text,
  external_id id,
  lines jsonb not null,
  total_paise bigint not null check (total_paise >= 0),
  status text not null check (status in ('unpaid', 'paid', 'refunded', 'void')),
  paid_via text check (paid_via in ('app', 'counter')),
  issued_at timestamptz not null,
  pdf_key id,
  unique (clinic_id, external_id),
  check ((clinic_id is null) = (external_id is null))
);
-- An item bought in the app has one invoice. A clinic may add its own for the extras of the same visit.
create unique index invoices_one_per_purchase on invoices (source_type, source_id) where clinic_id is null;
create index on invoices (user_id, id);

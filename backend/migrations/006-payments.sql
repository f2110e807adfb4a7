create table payments (
  id id primary key,
  user_id id not null references users,
  purpose text not null check (purpose in ('appointment', 'order', 'invoice', 'membership')),
  ref_id id not null,
  amount_paise bigint not null check (amount_paise > 0),
  provider_order_id text,
  status text not null check (status in ('created', 'success', 'failed', 'refunded')),
  -- True once the money has bought its item. A charge that came too late never settles.
  settled boolean not null default false,
  refund_due boolean not null default false,
  created_at timestamptz not null,
  attempt bigint generated always as identity
);
create unique index payments_one_charge_per_item on payments (purpose, ref_id) where status = 'created' or settled;
create index on payments (ref_id, attempt);
create index on payments (user_id, id);
create index payments_unfinished on payments (id) where status = 'created' or refund_due;

create function payment_state(item_purpose text, item_id text) returns text language plpgsql stable as $$
begin
  return coalesce(
    (select case
       when refund_due then 'refund_pending'
       when status = 'created' then 'checking'
       when status = 'success' then 'paid'
       else status
     end
     from payments where purpose = item_purpose and ref_id = item_id order by attempt desc limit 1),
    'none');
end $$;

-- How long an unpaid visit keeps its seats, and an unpaid order its stock.
create function hold_length() returns interval language sql immutable as $$ select interval '10 minutes' $$;

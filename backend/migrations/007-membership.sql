create table plans (
  id id primary key,
  name text not null,
  duration_days int not null check (duration_days > 0),
  price_paise int not null check (price_paise >= 0),
  discounts jsonb not null,
  retired boolean not null default false
);

create table memberships (
  id id primary key,
  user_id id not null references users,
  plan_id id not null references plans,
  -- The plan's name and percentages as they were sold.
  plan_name text not null,
  discounts jsonb not null,
  starts_on date not null,
  ends_on date not null,
  cancelled boolean not null default false,
  created_at timestamptz not null,
  -- The app store's name for the purchase, which is how a receipt redeems once.
  transaction_id text unique
);
create index on memberships (user_id, ends_on);

-- The one place where a discount is worked out, for visits and for each line of an order.
create function member_discount(owner text, discount_category text, amount_paise bigint, at timestamptz)
returns bigint language plpgsql stable as $$
begin
  return amount_paise * coalesce(
    (select max((discounts ->> discount_category)::int) from memberships
     where user_id = owner and not cancelled and india_date(at) between starts_on and ends_on),
    0) / 100;
end $$;

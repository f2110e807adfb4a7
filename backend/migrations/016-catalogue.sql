create table products (
  id id primary key,
  name text not null,
  brand text not null,
  species text[] not null,
  category text not null,
  life_stage text,
  description text not null,
  images text[] not null,
  popularity int not null,
  retired boolean not null,
  -- Grows with each new product, and a later push keeps it.
  arrival int generated always as identity,
  -- These two are worked out from each push, so that a listing reads this table alone.
  lowest_paise int not null,
  terms tsvector not null
);

-- Rows are never deleted, since orders name them. Lock several in sku order.
create table variants (
  sku id primary key,
  product_id id not null references products,
  label text not null,
  price_paise int not null check (price_paise >= 0),
  mrp_paise int not null check (mrp_paise >= price_paise),
  on_shelf int not null check (on_shelf >= 0),
  retired boolean not null
);
create index on variants (product_id);

create table collections (
  id id primary key,
  name text not null,
  description text not null,
  product_ids text[] not null,
  position int not null,
  retired boolean not null
);

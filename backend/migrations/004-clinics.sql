create table clinics (
  id id primary key,
  name text not null,
  city text not null,
  area text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  phone text not null,
  hours jsonb not null,
  emergency24x7 boolean not null,
  services text[] not null,
  retired boolean not null
);

create table clinic_closures (
  clinic_id id not null references clinics,
  date date not null,
  reason text not null,
  primary key (clinic_id, date)
);

create table service_items (
  id id primary key,
  category text not null,
  name text not null,
  description text not null,
  species text[] not null,
  duration_min int not null check (duration_min between 1 and 720),
  price_paise int not null check (price_paise >= 0),
  member_discount_category text,
  retired boolean not null
);

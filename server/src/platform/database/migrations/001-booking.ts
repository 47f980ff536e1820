export default `
create extension if not exists btree_gist;
create extension if not exists unaccent;

create table settings (name text primary key, value text not null);

create unlogged table rate_limits (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);

-- Socket.IO's adapter passes large events between processes through this.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('patient', 'specialist', 'admin')),
  email text not null unique,
  password_hash text,
  display_name text not null,
  birth_year integer,
  city text,
  time_zone text not null default 'UTC',
  push_enabled boolean not null default true,
  suitable_times jsonb not null default '{"weekdays": [], "dayParts": []}',
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  refresh_hash text not null,
  spent_hash text,
  spent_by_client_id uuid,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table write_receipts (
  user_id uuid not null references users,
  client_id uuid not null,
  fingerprint text not null,
  result jsonb,
  created_at timestamptz not null,
  primary key (user_id, client_id)
);
create index on write_receipts (created_at);

create table specialist_profiles (
  user_id uuid primary key references users,
  specialty text not null,
  bio text not null,
  modes text[] not null,
  time_zone text not null,
  city text,
  city_key text,
  address text,
  lat double precision,
  lng double precision,
  npi text,
  photo_url text,
  buffer_min integer not null default 0 check (buffer_min between 0 and 60),
  status text not null default 'pending'
    check (status in ('pending', 'verified', 'rejected')),
  subscription text not null default 'none'
    check (subscription in ('none', 'active', 'past_due')),
  bookable boolean not null
    generated always as (status = 'verified' and subscription = 'active') stored,
  rating_avg double precision not null default 0,
  review_count integer not null default 0,
  diary_version uuid not null default gen_random_uuid(),
  openings_due_at timestamptz not null default 'epoch'
);
create index on specialist_profiles ((-rating_avg), user_id) where bookable;
create index on specialist_profiles (city_key) where bookable;
create index on specialist_profiles (lat) where bookable;
create index on specialist_profiles (openings_due_at);

create table services (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  name text not null,
  mode text not null check (mode in ('in_person', 'online')),
  duration_min integer not null check (duration_min between 15 and 180),
  price_minor integer not null check (price_minor >= 0),
  currency text not null,
  archived boolean not null default false,
  created_at timestamptz not null
);
create index on services (specialist_id, created_at, id);

create table availability_rules (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  weekday integer not null check (weekday between 0 and 6),
  start_time time not null,
  end_time time not null check (end_time > start_time)
);
create index on availability_rules (specialist_id);

create table extra_hours (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  date date not null,
  start_time time not null,
  end_time time not null check (end_time > start_time)
);
create index on extra_hours (specialist_id, date);

create table time_off (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  start_date date not null,
  end_date date not null check (end_date >= start_date)
);
create index on time_off (specialist_id, end_date);

create table blocks (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  label text
);
create index on blocks (specialist_id, ends_at);

-- Where a visit or block used to end. Times stepped from there stay bookable.
create table former_ends (
  specialist_id uuid not null references specialist_profiles,
  ends_at timestamptz not null,
  of_visit boolean not null,
  primary key (specialist_id, ends_at, of_visit)
);
create index on former_ends (ends_at);

-- Search's index of free time. It can be rebuilt from the other tables.
create table openings (
  service_id uuid primary key references services,
  specialist_id uuid not null references specialist_profiles,
  mode text not null,
  duration_min integer not null,
  price_minor integer not null,
  currency text not null,
  week_hours bit(168) not null,
  starts integer[] not null
) with (toast_tuple_target = 8160);
create index on openings (specialist_id);
create index on openings (currency, price_minor, specialist_id);

-- The same starts for the coming days alone, in order of time.
create table near_openings (
  minute integer not null,
  specialist_id uuid not null,
  primary key (minute, specialist_id)
);
create index on near_openings (specialist_id);

create table appointments (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references users,
  specialist_id uuid not null references users,
  service_id uuid not null references services,
  service_name text not null,
  mode text not null check (mode in ('in_person', 'online')),
  address text,
  price_minor integer not null check (price_minor >= 0),
  currency text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  status text not null check (
    status in ('requested', 'confirmed', 'cancelled', 'completed', 'no_show')
  ),
  payment_method text not null
    check (payment_method in ('free', 'online', 'at_visit')),
  payment_status text not null
    check (payment_status in ('none', 'pending', 'paid', 'refunded')),
  hold_expires_at timestamptz
    check ((hold_expires_at is not null) = (payment_status = 'pending')),
  lapses_at timestamptz generated always as (
    case when status = 'requested' then coalesce(hold_expires_at, starts_at) end
  ) stored,
  moved_by_specialist boolean not null default false,
  revision integer not null default 0,
  cancelled_at timestamptz,
  cancelled_by uuid references users,
  cancel_reason text
    check ((cancel_reason is not null) = (status = 'cancelled')),
  notes text,
  created_at timestamptz not null,
  constraint specialist_has_one_visit_at_a_time exclude using gist
    (specialist_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled'),
  constraint patient_has_one_visit_at_a_time exclude using gist
    (patient_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled')
);
create index on appointments (specialist_id, starts_at, id);
create index on appointments (patient_id, starts_at, id);
create index on appointments (specialist_id, starts_at, id)
  where status in ('requested', 'confirmed');
create index on appointments (lapses_at) where lapses_at is not null;

-- A patient and a specialist who have had a real appointment together.
create table pairs (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references users,
  specialist_id uuid not null references users,
  linked_at timestamptz not null,
  unique (patient_id, specialist_id)
);
create index on pairs (specialist_id);

create table injury_surveys (
  appointment_id uuid primary key references appointments,
  body_area text not null,
  onset_date date not null,
  pain integer not null check (pain between 0 and 10),
  description text not null
);

create table appointment_events (
  id bigserial primary key,
  appointment_id uuid not null references appointments,
  kind text not null,
  at timestamptz not null,
  actor_id uuid references users,
  actor_role text not null,
  from_start timestamptz,
  to_start timestamptz
);
create index on appointment_events (appointment_id, id);

-- An entry's id is its idempotency key at the gateway.
create table ledger_entries (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  kind text not null check (kind in ('charge', 'refund')),
  status text not null check (status in ('open', 'succeeded', 'failed')),
  amount_minor integer not null check (amount_minor > 0),
  currency text not null,
  client_id uuid,
  token text,
  charge_reference text,
  reference text,
  attempts integer not null default 0,
  due_at timestamptz check ((due_at is not null) = (status = 'open')),
  created_at timestamptz not null,
  settled_at timestamptz
);
create unique index one_charge_and_one_refund
  on ledger_entries (appointment_id, kind) where status <> 'failed';
create index on ledger_entries (due_at) where due_at is not null;

create table test_gateway_records (
  idempotency_key text primary key,
  kind text not null,
  status text not null,
  amount_minor integer not null,
  currency text not null,
  reference text not null default gen_random_uuid(),
  charge_reference text
);

create table media (
  id uuid primary key,
  owner_id uuid not null references users,
  content_type text not null,
  created_at timestamptz not null,
  discard_at timestamptz
);
create index on media (owner_id);
create index on media (discard_at) where discard_at is not null;

create table survey_photos (
  media_id uuid primary key references media,
  appointment_id uuid not null references appointments,
  added_at timestamptz not null
);
create index on survey_photos (appointment_id);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null unique references appointments,
  patient_id uuid references users,
  specialist_id uuid not null references specialist_profiles,
  stars integer not null check (stars between 1 and 5),
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on reviews (specialist_id, created_at, id) include (stars, hidden);
create index on reviews (patient_id);
`;

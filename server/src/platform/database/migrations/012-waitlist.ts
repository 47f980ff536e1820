export default `
create table waitlist_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  account_id uuid not null references users,
  patient_id uuid not null references patients,
  specialist_id uuid not null references specialist_profiles,
  service_id uuid not null references services,
  appointment_id uuid unique references appointments,
  from_at timestamptz,
  to_at timestamptz,
  lapsed_offers integer not null default 0,
  created_at timestamptz not null
);
create index on waitlist_entries (specialist_id, seq);
create index on waitlist_entries (account_id);

-- Every time that an entry was told of. An offer that is open has a turn, from 1
-- to 3, and a row in appointments that holds its time until it lapses.
create table waitlist_offers (
  entry_id uuid not null references waitlist_entries on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  turn integer,
  hold_id uuid unique references appointments on delete set null,
  primary key (entry_id, starts_at)
);
create unique index one_open_offer_per_entry on waitlist_offers (entry_id) where turn is not null;

-- When due work must next look at those who wait for a specialist.
create table waitlists (
  specialist_id uuid primary key references specialist_profiles,
  due_at timestamptz not null
);
create index on waitlists (due_at);

create table freed_times (
  id bigserial primary key,
  specialist_id uuid not null references waitlists on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  offers_made integer not null default 0
);
create index on freed_times (specialist_id);
`;

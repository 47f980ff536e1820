export default `
alter table availability_rules add mode text check (mode in ('in_person', 'online'));
alter table extra_hours add mode text check (mode in ('in_person', 'online'));
alter table services add audience text not null default 'anyone'
  check (audience in ('anyone', 'new', 'returning'));
alter table specialist_profiles
  add auto_accept text not null default 'never'
    check (auto_accept in ('never', 'returning', 'everyone')),
  add marks_best_times boolean not null default true;

-- A time that ended where a visit began stays bookable too.
alter table former_ends add starts_at timestamptz;

-- Dates and minutes are on the practice's clock. An end may lie past midnight.
create table repeating_blocks (
  id uuid primary key default gen_random_uuid(),
  specialist_id uuid not null references specialist_profiles,
  first_date date not null,
  last_date date check (last_date >= first_date),
  every_weeks integer not null check (every_weeks between 1 and 4),
  start_min integer not null,
  end_min integer not null check (end_min > start_min),
  skipped_dates date[] not null default '{}',
  label text
);
create index on repeating_blocks (specialist_id);

-- What each of a specialist's outside calendars calls busy: starts and ends in
-- turn, as minutes since 1970, in order.
create table busy_times (
  calendar_id uuid primary key,
  specialist_id uuid not null references specialist_profiles,
  minutes integer[] not null
);
create index on busy_times (specialist_id);

-- A repeated write is answered from its receipt, which must hold today's fields.
update write_receipts
set result = result || jsonb_build_object('audience', 'anyone', 'priceUnclear',
  coalesce((select price_unclear from services where id::text = result ->> 'id'), false))
where result ->> 'priceMinor' is not null;
update write_receipts set result = result || '{"repeat": null}' where result ->> 'start' is not null;
`;

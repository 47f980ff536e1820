export default `
create table calendar_feeds (
  user_id uuid primary key references users,
  token text not null unique
);

-- The times of each are in busy_times. Reads are numbered as they begin, so
-- that a slow one cannot overwrite a later one.
create table busy_calendars (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  specialist_id uuid not null references specialist_profiles,
  url text not null,
  name text,
  due_at timestamptz not null,
  reads_begun integer not null default 0,
  last_read_stored integer not null default 0,
  read_at timestamptz not null,
  times_digest text not null,
  busy_count integer not null,
  unreadable_count integer not null,
  failure text,
  failing_since timestamptz check ((failing_since is null) = (failure is null)),
  failure_told boolean not null default false
);
create index on busy_calendars (specialist_id);
create index on busy_calendars (due_at);

alter table notifications add mail_only boolean not null default false;
`;

export default `
-- Names are joined when read, so an entry holds nothing personal.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  user_id uuid not null references users,
  kind text not null
    check (kind in ('booking', 'reminder', 'workout', 'chat', 'review')),
  event text not null,
  ref_id uuid not null,
  from_id uuid references users,
  starts_at timestamptz,
  former_start timestamptz,
  sent_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, seq);
create index on notifications (sent_at);
create index on notifications (user_id, ref_id) where read_at is null;
create unique index one_unread_entry_per_thread on notifications (user_id, ref_id)
  where read_at is null and kind = 'chat';

-- Entries that are still to go out by e-mail.
create table mail_outbox (
  notification_id uuid primary key references notifications on delete cascade,
  user_id uuid not null references users,
  attempts integer not null default 0,
  due_at timestamptz not null
);
create index on mail_outbox (due_at);
create index on mail_outbox (user_id);

-- A user with no row has everything on.
create table notification_settings (
  user_id uuid primary key references users,
  visit_reminders boolean not null default true,
  workout_reminders boolean not null default true,
  email boolean not null default true
);

create table visit_reminders (
  appointment_id uuid not null references appointments,
  event text not null,
  due_at timestamptz not null,
  primary key (appointment_id, event)
);
create index on visit_reminders (due_at);

-- When to look at a patient's plans next. Null while none is left.
create table workout_reminders (
  user_id uuid primary key references users,
  due_at timestamptz,
  last_date date
);
create index on workout_reminders (due_at) where due_at is not null;
`;

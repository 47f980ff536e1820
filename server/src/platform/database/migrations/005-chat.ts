export default `
-- A pair is also its chat thread.
alter table pairs
  add last_seq integer not null default 0,
  add last_message_at timestamptz,
  add active_at timestamptz not null
    generated always as (coalesce(last_message_at, linked_at)) stored;
create index on pairs (patient_id, active_at, id);
create index on pairs (specialist_id, active_at, id);

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references pairs,
  seq integer not null,
  sender_id uuid not null references users,
  recipient_id uuid not null references users,
  client_id uuid not null,
  text text,
  media_id uuid unique references media on delete set null,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (thread_id, seq),
  unique (sender_id, client_id)
);
create index on messages (recipient_id, thread_id, seq) where read_at is null;
`;

export default `
-- A built-in exercise has a clip's name; a specialist's own has an upload.
create table exercises (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid references users,
  title text not null,
  body_area text not null,
  instructions text not null,
  clip text check ((clip is null) = (owner_id is not null)),
  video_id uuid unique references media
    check ((video_id is null) = (owner_id is null)),
  thumbnail_id uuid unique references media,
  listed boolean not null default true
);
create index on exercises (owner_id);

create table workout_plans (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references users,
  specialist_id uuid not null references users,
  title text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  weekdays integer[] not null,
  archived_on date,
  created_at timestamptz not null
);
create index on workout_plans (patient_id, end_date);
create index on workout_plans (specialist_id, end_date);
create index on workout_plans (specialist_id, created_at, id);

create table plan_items (
  id uuid primary key default gen_random_uuid(),
  plan_id uuid not null references workout_plans on delete cascade,
  exercise_id uuid not null references exercises,
  position integer not null,
  sets integer not null check (sets > 0),
  reps integer check (reps > 0),
  hold_sec integer check (hold_sec > 0),
  rest_sec integer not null check (rest_sec >= 0),
  check ((reps is null) <> (hold_sec is null)),
  unique (plan_id, position)
);
create index on plan_items (exercise_id);

create table session_logs (
  id uuid primary key default gen_random_uuid(),
  arrival bigserial,
  plan_id uuid not null references workout_plans on delete cascade,
  -- The plan's parties, so that a person's latest logs come from one index.
  patient_id uuid not null,
  specialist_id uuid not null,
  client_id uuid not null,
  date date not null,
  completed_items integer not null check (completed_items >= 0),
  total_items integer not null check (total_items >= completed_items),
  pain integer not null check (pain between 0 and 10),
  difficulty integer not null check (difficulty between 1 and 5),
  unique (plan_id, client_id)
);
create index on session_logs (plan_id, date) include (completed_items);
create index on session_logs (patient_id, date, arrival);
create index on session_logs (specialist_id, date, arrival);
`;

export default `
alter table users add phone text;
alter table specialist_profiles add phone text;

-- The person treated. An account's holder has the account's own id, a dependant
-- belongs to an account, and a practice record belongs to a specialist.
create table patients (
  id uuid primary key default gen_random_uuid(),
  account_id uuid references users,
  owner_id uuid references users check ((owner_id is null) <> (account_id is null)),
  kind text not null generated always as (
    case when owner_id is not null then 'record'
      when id = account_id then 'holder' else 'dependant' end
  ) stored,
  display_name text not null,
  birth_year integer,
  phone text,
  created_at timestamptz not null,
  erased_at timestamptz
);
create index on patients (account_id) where account_id is not null;
create index on patients (owner_id) where owner_id is not null;

insert into patients (id, account_id, display_name, birth_year, created_at, erased_at)
select id, id, display_name, birth_year, created_at, deleted_at from users where role = 'patient';

-- A holder's details are edited on the account alone.
create function copy_holder() returns trigger language plpgsql as $$
begin
  insert into patients (id, account_id, display_name, birth_year, created_at, erased_at)
  values (new.id, new.id, new.display_name, new.birth_year, new.created_at, new.deleted_at)
  on conflict (id) do update set display_name = excluded.display_name,
    birth_year = excluded.birth_year, erased_at = excluded.erased_at;
  return null;
end $$;
create trigger copy_holder after insert or update of display_name, birth_year, deleted_at
  on users for each row when (new.role = 'patient') execute function copy_holder();

-- The patients whom a specialist has: by a real appointment, or as a practice record.
create table caseloads (
  specialist_id uuid not null references users,
  patient_id uuid not null references patients,
  -- The number from a practice record that was merged, for this specialist alone.
  record_phone text,
  primary key (specialist_id, patient_id)
);
create index on caseloads (patient_id);
insert into caseloads select specialist_id, patient_id from pairs;

create table invitations (
  record_id uuid primary key references patients on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null,
  claimant_id uuid references patients
);
create index on invitations (claimant_id) where claimant_id is not null;

alter table workout_plans
  drop constraint workout_plans_patient_id_fkey,
  add foreign key (patient_id) references patients;

alter table appointments
  drop constraint appointments_patient_id_fkey,
  add foreign key (patient_id) references patients,
  add account_id uuid references users,
  -- The first of the visits that were booked in one step. It has their survey and their charge.
  add booking_id uuid,
  drop constraint appointments_check1,
  add check (hold_expires_at is not null or payment_status <> 'pending'),
  add check (hold_expires_at is null or status = 'requested'),
  add hold_reason text generated always as (
    case when payment_status = 'pending' then 'payment'
      when hold_expires_at is not null then 'offer' end
  ) stored;
update appointments set account_id = patient_id, booking_id = id;
alter table appointments alter booking_id set not null;
create index on appointments (account_id, starts_at, id);
create index on appointments (booking_id) where booking_id <> id;

-- The visits that a charge pays for, or the one that a refund is for.
alter table ledger_entries add visit_ids uuid[];
update ledger_entries set visit_ids = array[appointment_id];
alter table ledger_entries alter visit_ids set not null;

alter table notifications
  add patient_id uuid references patients on delete cascade,
  add visit_ids uuid[];
create index on notifications (patient_id) where patient_id is not null;
`;

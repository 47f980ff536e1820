// Browsers and phones gave these currencies other decimal places than ISO 4217.
const UNCLEAR = `currency in ('AFN', 'ALL', 'COP', 'HUF', 'IDR', 'IQD', 'IRR', 'KPW', 'LAK',
  'LBP', 'MGA', 'MMK', 'PKR', 'RSD', 'SLL', 'SOS', 'SYP', 'XDR', 'XSU', 'YER') and price_minor > 0`;

export default `
alter table notifications drop constraint notifications_kind_check;

alter table services
  alter price_minor type bigint,
  add price_unclear boolean not null default false;
alter table openings alter price_minor type bigint;
alter table ledger_entries alter amount_minor type bigint;
alter table test_gateway_records alter amount_minor type bigint;
alter table appointments
  alter price_minor type bigint,
  add price_unclear boolean not null default false,
  add reviewed boolean not null default false,
  -- Until then, Home tells the patient that the other side cancelled.
  add notice_until timestamptz,
  add replaces_id uuid,
  -- A hash of the network that booked it, while its account is a stranger to the specialist.
  add network_key text;
create index on appointments (replaces_id) where replaces_id is not null;
create index on appointments (network_key) where network_key is not null;

with told as (
  insert into notifications (user_id, kind, event, ref_id, sent_at)
  select distinct specialist_id, 'account', 'prices_to_check', specialist_id, now()
  from services where ${UNCLEAR} and not archived
  returning id, user_id, sent_at
)
insert into mail_outbox (notification_id, user_id, due_at) table told;
update services set price_unclear = true, archived = true where ${UNCLEAR};
delete from openings where service_id in (select id from services where price_unclear);
update specialist_profiles set openings_due_at = 'epoch'
where user_id in (select specialist_id from services where price_unclear);
-- An unpaid hold lapses at once, so that nobody is charged the doubtful price.
update appointments
set price_unclear = true,
  hold_expires_at = case when hold_expires_at is not null then created_at end
where ${UNCLEAR};

update appointments set reviewed = true where id in (select appointment_id from reviews);
update appointments visit set notice_until = starts_at
where cancel_reason in ('by_specialist', 'declined', 'specialist_removed', 'account_deleted')
  and not exists (
    select from appointments later
    where later.patient_id = visit.patient_id and later.specialist_id = visit.specialist_id
      and later.status <> 'cancelled' and later.created_at >= visit.cancelled_at);

-- The account has paid the specialist, or has been accepted by hand.
alter table pairs add trusted boolean not null default false;
update pairs set trusted = true
where (patient_id, specialist_id) in (
  select patient_id, specialist_id from appointments
  where status in ('confirmed', 'completed', 'no_show') or payment_status = 'paid');

-- Visits that a specialist has cancelled by the dozen, until each has had its turn.
create table due_cancellations (
  appointment_id uuid primary key references appointments,
  specialist_id uuid not null references users,
  starts_at timestamptz not null
);

create table blocked_accounts (
  specialist_id uuid not null references users,
  account_id uuid not null references users,
  blocked_at timestamptz not null,
  primary key (specialist_id, account_id)
);
create index on blocked_accounts (account_id);

-- It holds from a rejection until a verification, so also while a corrected profile waits.
alter table specialist_profiles add shut_out boolean not null default false;
update specialist_profiles set shut_out = true where status = 'rejected';
`;

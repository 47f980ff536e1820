export default `
-- A link is either mailed to an address or issued by an admin for an account.
alter table sign_in_links
  alter email drop not null,
  add user_id uuid unique references users,
  add check ((email is null) <> (user_id is null));

-- Six digits are quickly found from a hash, so none is used. A code needs its user's session.
create table email_codes (
  user_id uuid primary key references users,
  code text not null,
  tries_left integer not null,
  expires_at timestamptz not null
);
create index on email_codes (expires_at);

-- Mail that nobody can switch off. It is written when it is sent, so no link waits here.
create table access_mail (
  id bigserial primary key,
  kind text not null,
  email text not null,
  user_id uuid references users,
  attempts integer not null default 0,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
create index on access_mail (due_at);
create index on access_mail (email);

alter table specialist_profiles add rejection_reason text, add former_name text;

alter table admin_actions
  alter specialist_id drop not null,
  add account_id uuid references users,
  add check ((specialist_id is null) <> (account_id is null)),
  add reason text,
  add former_email text,
  add email text;
create index on admin_actions (specialist_id);
create index on admin_actions (account_id);

create index on users (created_at, id) where email not like '%@%' and deleted_at is null;

-- A profile could be verified after its account had lost its address.
update specialist_profiles
set status = 'pending', diary_version = gen_random_uuid(), openings_due_at = 'epoch'
where status = 'verified'
  and user_id in (select id from users where email not like '%@%' and deleted_at is null);
`;

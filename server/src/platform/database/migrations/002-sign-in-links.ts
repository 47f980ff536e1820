export default `
alter table users add email_verified_at timestamptz;

-- Until then, a session that began with a link stands in for the password.
alter table sessions add proven_until timestamptz;

create table sign_in_links (
  token_hash text primary key,
  email text not null,
  expires_at timestamptz not null
);
create index on sign_in_links (email);
create index on sign_in_links (expires_at);
`;

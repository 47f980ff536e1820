export default `
create extension if not exists fuzzystrmatch;

-- The end of a booking link. It has no 0 or 1, which in print read as letters.
alter table specialist_profiles add link_code text not null unique
  default translate(right(gen_random_uuid()::text, 10), '01', 'hk');

-- Until due work has rewritten them, the services of a specialist are all equal.
alter table openings
  drop week_hours,
  add new_precedence smallint not null default 0,
  add returning_precedence smallint not null default 0;
update specialist_profiles set openings_due_at = 'epoch';

-- What Search matches typed text against. A server fills it as it starts.
alter table specialist_profiles drop city_key;
create table search_terms (
  user_id uuid primary key references specialist_profiles,
  words tsvector not null,
  city_words tsvector not null,
  city_key text collate "C",
  city_keys text[] collate "C" not null
);
create index on search_terms using gin (words) with (fastupdate = off);
create index on search_terms using gin (city_keys) with (fastupdate = off);
create index on search_terms (city_key);
`;

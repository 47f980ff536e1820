export default `
create table admin_actions (
  id bigserial primary key,
  at timestamptz not null,
  admin_id uuid not null references users,
  kind text not null,
  specialist_id uuid not null references users,
  review_id uuid references reviews
);

create index on users (created_at, id) where role = 'specialist';
create index on specialist_profiles (status) where status <> 'verified';
create index on reviews (created_at, id);
create index on reviews (created_at, id) where hidden;
`;

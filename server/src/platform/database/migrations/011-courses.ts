export default `
-- The visits of one course. "Add more weeks" gives a course a further booking.
alter table appointments add course_id uuid;
create index on appointments (course_id, starts_at) where course_id is not null;
`;

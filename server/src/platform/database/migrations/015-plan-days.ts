export default `
-- The day on which the patient got the plan. Earlier plans take the date in UTC.
alter table workout_plans add assigned_on date;
update workout_plans set assigned_on = (created_at at time zone 'UTC')::date;
alter table workout_plans alter assigned_on set not null;

-- The positions of the exercises that were done, where the app named them.
alter table session_logs add done_items integer[];
`;

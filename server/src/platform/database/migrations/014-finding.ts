export default `
alter table openings drop week_hours;
`;

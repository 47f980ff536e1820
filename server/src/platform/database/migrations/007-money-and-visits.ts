export default `
alter table notifications drop constraint notifications_kind_check;
`;

export default `
alter table locations add column client_id text;
create unique index on locations (profile_id, client_id) where client_id is not null;
`;

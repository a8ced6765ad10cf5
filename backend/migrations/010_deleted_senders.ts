export default `
alter table messages add column deleted_sender_id uuid;
create index on messages (deleted_sender_id) where deleted_sender_id is not null;
-- Which of these shared a sender is no longer known, so each is blocked on its own.
update messages set deleted_sender_id = gen_random_uuid() where sender_id is null;

create index on messages (sender_id, room_id, position) where hidden;

create table kept_mutes (
  hash_key text primary key,
  email_hash text not null,
  muted_until timestamptz not null
);
`;

export default `
create table rooms (
  id text primary key,
  last_position integer not null
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  room_id text not null references rooms,
  position integer not null,
  sender_id uuid references profiles on delete set null,
  client_id text not null,
  text text not null,
  created_at timestamptz not null,
  hidden boolean not null default false,
  awaits_review boolean not null default false,
  unique (room_id, position),
  unique (sender_id, client_id)
);
create index on messages (room_id, created_at, position);
create index on messages (sender_id, created_at);
create index on messages (created_at) where awaits_review;

create table reports (
  id uuid primary key default gen_random_uuid(),
  message_id uuid not null references messages on delete cascade,
  reporter_id uuid not null references profiles on delete cascade,
  reason text not null check (reason in ('spam', 'abuse', 'off-topic')),
  created_at timestamptz not null,
  resolved boolean not null default false,
  unique (message_id, reporter_id)
);
create index on reports (reporter_id);

create table read_marks (
  profile_id uuid references profiles on delete cascade,
  room_id text references rooms,
  position integer not null,
  primary key (profile_id, room_id)
);

create index on profiles using gin (blocked_ids);
`;

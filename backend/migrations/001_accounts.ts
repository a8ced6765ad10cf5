export default `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null
);

create table sign_in_codes (
  id uuid primary key,
  sequence bigint generated always as identity,
  email_hash text not null,
  caller_hash text not null,
  code_hash text not null,
  tries_left smallint not null,
  created_at timestamptz not null
);
create index on sign_in_codes (email_hash, created_at);
create index on sign_in_codes (caller_hash, created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  token_hash text not null unique,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (account_id);

create table profiles (
  id uuid primary key references accounts on delete cascade,
  display_name text not null,
  created_at timestamptz not null,
  muted_until timestamptz,
  blocked_ids uuid[] not null default '{}',
  units text not null default 'metric' check (units in ('metric', 'imperial')),
  clock text not null default 'h24' check (clock in ('h24', 'h12')),
  dark_mode boolean not null default false,
  timezone text not null
);

create table locations (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  timezone text not null,
  bortle smallint check (bortle between 1 and 9),
  horizon_note text,
  is_current boolean not null,
  sort_order integer not null,
  created_at timestamptz not null
);
create index on locations (profile_id);
create unique index on locations (profile_id) where is_current;

create table entitlements (
  profile_id uuid primary key references profiles on delete cascade,
  tier text not null check (tier in ('free', 'premium')),
  expires_at timestamptz,
  source text not null,
  verified_at timestamptz not null,
  receipt text not null
);

create table thresholds (
  profile_id uuid primary key references profiles on delete cascade,
  max_cloud smallint not null,
  max_moon_illum smallint not null,
  max_wind double precision not null,
  min_darkness text not null check (min_darkness in ('astro', 'nautical'))
);

create table usage_counters (
  profile_id uuid references profiles on delete cascade,
  week_start date,
  personalized_used smallint not null check (personalized_used >= 0),
  primary key (profile_id, week_start)
);

create table fit_charges (
  location_id uuid references locations on delete cascade,
  hour timestamptz,
  fetched_at timestamptz,
  primary key (location_id, hour, fetched_at)
);
`;

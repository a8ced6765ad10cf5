export default `
-- The same number as placeKeyOf gives.
alter table locations add column place_key integer not null generated always as (
  (floor(lat * 100 + 0.5) + 9000) * 36001 + floor(lon * 100 + 0.5) + 18000
) stored;
create index on locations (place_key);

create table forecasts (
  place_key integer primary key,
  fetched_at timestamptz,
  elevation integer,
  hours text,
  due_at timestamptz not null,
  retry_at timestamptz not null,
  aerosol_due_at timestamptz not null,
  leased_until timestamptz,
  failures integer not null default 0
);

create table stations (
  station_id text collate "C" primary key,
  name text
);

create table station_obs (
  station_id text collate "C" not null,
  observed_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  cloud_cover smallint,
  temp double precision,
  humidity smallint,
  details json not null,
  primary key (station_id, observed_at)
);
create index on station_obs (observed_at);

create table station_feeds (
  feed text primary key,
  due_at timestamptz not null,
  imported_at timestamptz,
  rejected json,
  version integer not null default 0
);
`;

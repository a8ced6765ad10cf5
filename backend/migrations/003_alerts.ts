export default `
create table alert_rules (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null unique references locations on delete cascade,
  min_score smallint not null check (min_score between 50 and 95),
  min_run_hours smallint not null check (min_run_hours between 1 and 6),
  quiet_start text,
  quiet_end text,
  enabled boolean not null,
  last_fired_for date,
  check_at timestamptz,
  checked_forecast_at timestamptz,
  check ((quiet_start is null) = (quiet_end is null))
);

create table alert_events (
  id uuid primary key,
  rule_id uuid not null references alert_rules on delete cascade,
  night date not null,
  timezone text not null,
  window_start timestamptz not null,
  window_end timestamptz not null,
  peak_score smallint not null,
  min_score smallint not null,
  min_run_hours smallint not null,
  state text not null check (state in ('sent', 'failed', 'held', 'expired')),
  sent_at timestamptz,
  held_until timestamptz,
  retry_at timestamptz,
  still_expected boolean not null,
  outlook json,
  unique (rule_id, night)
);

create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  push_token text not null
);

create table push_deliveries (
  session_id uuid references sessions on delete cascade,
  event_id uuid references alert_events on delete cascade,
  announced boolean not null default false,
  acknowledged boolean not null default false,
  primary key (session_id, event_id)
);
create index on push_deliveries (event_id);
`;

export default `
alter table profiles add alert_emails boolean not null default false;

alter table alert_rules
  add ignore_moon boolean not null default false,
  add remind boolean not null default false,
  add saved_at timestamptz;

alter table alert_events rename column outlook to latest_window;
alter table alert_events
  add lat double precision,
  add lon double precision,
  add ignore_moon boolean not null default false,
  add exact json,
  add unsent_reason text,
  add spoiled_window json,
  add reminder_due_at timestamptz,
  add call_off_due_at timestamptz,
  add seen_at timestamptz,
  add reminded_at timestamptz,
  add called_off_at timestamptz;

update alert_events set lat = locations.lat, lon = locations.lon
  from alert_rules join locations on locations.id = location_id
  where alert_rules.id = rule_id;
update alert_events set seen_at = sent_at
  where id in (select event_id from push_deliveries where acknowledged);
update alert_events set latest_window = ('{"exact": null, "ignoresMoon": false,
  "isRainLikely": false, "isBelowRule": false}'::jsonb || latest_window::jsonb)::json
  where latest_window is not null;

alter table alert_events
  alter lat set not null,
  alter lon set not null,
  drop constraint alert_events_rule_id_night_key,
  add unique (rule_id, night, lat, lon);

alter table push_deliveries
  add kind text not null default 'alert' check (kind in ('alert', 'reminder', 'called-off')),
  drop constraint push_deliveries_pkey,
  add primary key (session_id, event_id, kind);

create table alert_mails (
  event_id uuid references alert_events on delete cascade,
  kind text check (kind in ('alert', 'reminder', 'called-off')),
  profile_id uuid not null,
  due_at timestamptz,
  mailed_at timestamptz,
  primary key (event_id, kind)
);
create index on alert_mails (profile_id) where due_at is not null;

create table unsubscribe_tokens (
  profile_id uuid primary key references profiles on delete cascade,
  token uuid not null unique default gen_random_uuid()
);
`;

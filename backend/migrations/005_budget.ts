export default `
create table provider_calls (
  counter text,
  period_start timestamptz,
  calls double precision not null,
  primary key (counter, period_start)
);

create table person_calls (
  profile_id uuid references profiles on delete cascade,
  period_start timestamptz,
  calls double precision not null,
  primary key (profile_id, period_start)
);

create table provider_problems (problem text primary key);

alter table forecasts add column model_ground integer;
`;

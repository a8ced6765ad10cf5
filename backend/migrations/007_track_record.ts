export default `
create table track_days (
  place_key integer,
  day date,
  hours json not null,
  primary key (place_key, day)
);
`;

export default `
alter table profiles add column wind_unit text check (wind_unit in ('kmh', 'mph', 'ms', 'knots'));
`;

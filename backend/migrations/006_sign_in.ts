export default `
alter table sign_in_codes
  add column tries_left_elsewhere smallint not null default 0,
  add column is_spent boolean not null default false,
  add column spent_by_hash text;

-- Until now only an address's latest code counted, and a used one had no tries left.
update sign_in_codes code set
  tries_left_elsewhere = tries_left,
  is_spent = tries_left = 0 or exists (
    select from sign_in_codes later
    where later.email_hash = code.email_hash and later.sequence > code.sequence
  );
`;

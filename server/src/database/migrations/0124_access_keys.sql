-- A store's reviewer signs in with a reusable key instead of a one-time code.
create table access_keys (
  user_id uuid primary key references users on delete cascade,
  key_hash bytea not null unique,
  created_at timestamptz not null
);

alter table sessions
  drop constraint sessions_source_check,
  add constraint sessions_source_check check (source in ('phone', 'telegram', 'access_key'));

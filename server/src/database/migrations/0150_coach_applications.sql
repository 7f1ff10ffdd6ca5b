-- An approved application stays beside a later one, until that is approved too.
alter table coach_applications
  drop constraint coach_applications_pkey,
  add column id uuid primary key default gen_random_uuid(),
  add column is_latest boolean not null default true check (is_latest or status = 'certified'),
  add unique (coach_id, is_latest);

alter table clubs add column is_pin_placed boolean not null default true;

-- An import identifies a court by its name.
create unique index courts_unique_name on courts (club_id, lower(name));

create index on users (id) where is_admin;

create table club_invitations (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  phone text not null,
  inviter_id uuid not null references users,
  is_declined boolean not null default false,
  expires_at timestamptz not null,
  unique (club_id, phone)
);
create index on club_invitations (phone);

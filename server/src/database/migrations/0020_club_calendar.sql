alter table bookings
  add column series_id uuid,
  add column created_by uuid references users;
create index on bookings (series_id, starts_at) where series_id is not null;

create table booking_changes (
  id bigint primary key generated always as identity,
  booking_id uuid not null references bookings on delete cascade,
  actor_id uuid not null references users,
  action text not null,
  params jsonb not null,
  created_at timestamptz not null
);
create index on booking_changes (booking_id);

create table court_blocks (
  id uuid primary key,
  club_id uuid not null references clubs,
  reason text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  created_by uuid not null references users,
  created_at timestamptz not null
);

create table revoked_reservations (
  block_id uuid not null references court_blocks on delete cascade,
  kind text not null check (kind in ('booking', 'lesson', 'tournament')),
  owner_id uuid not null,
  court_id uuid not null references courts,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  primary key (block_id, owner_id)
);

create table clubs (
  id uuid primary key default gen_random_uuid(),
  revision uuid not null default gen_random_uuid(),
  city_id uuid not null references cities,
  kind text not null check (kind in ('managed', 'external')),
  status text not null check (status in ('pending', 'active', 'hidden')),
  name text not null,
  description text not null default '',
  address text not null,
  latitude double precision not null,
  longitude double precision not null,
  time_zone text not null,
  phone text,
  is_phone_hidden boolean not null default false,
  website_url text,
  photo_ids uuid[] not null default '{}',
  weekly_hours jsonb not null default '[[], [], [], [], [], [], []]',
  booking_horizon_days integer not null default 14,
  free_cancellation_hours integer not null default 24,
  max_unpaid_bookings integer not null default 3,
  created_at timestamptz not null
);
create index on clubs (city_id, kind desc, name, id) where status = 'active';

create table club_managers (
  club_id uuid not null references clubs,
  user_id uuid not null references users,
  created_at timestamptz not null,
  primary key (club_id, user_id)
);
create index on club_managers (user_id);

create table club_bans (
  club_id uuid not null references clubs,
  user_id uuid not null references users,
  created_at timestamptz not null,
  primary key (club_id, user_id)
);

create table hours_overrides (
  club_id uuid not null references clubs,
  date date not null,
  intervals jsonb not null,
  primary key (club_id, date)
);

create table courts (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  name text not null,
  sport sport not null,
  is_indoor boolean not null,
  sort_index integer not null,
  is_archived boolean not null default false,
  unique (club_id, id)
);

create table price_tables (
  club_id uuid not null,
  court_id uuid not null,
  effective_date date not null,
  weekly_rules jsonb not null,
  primary key (court_id, effective_date),
  foreign key (club_id, court_id) references courts (club_id, id)
);

-- Server processes cache a club's configuration by revision. These triggers replace the revision
-- in the transaction that changes the configuration, so no cached entry is ever stale.
create function assign_club_revision() returns trigger language plpgsql as $$
begin
  new.revision = gen_random_uuid();
  return new;
end $$;

create function renew_parent_club_revision() returns trigger language plpgsql as $$
begin
  update clubs set revision = default where id = coalesce(new.club_id, old.club_id);
  return null;
end $$;

create trigger assign_revision before update on clubs
  for each row execute function assign_club_revision();
create trigger renew_club_revision after insert or update or delete on courts
  for each row execute function renew_parent_club_revision();
create trigger renew_club_revision after insert or update or delete on hours_overrides
  for each row execute function renew_parent_club_revision();
create trigger renew_club_revision after insert or update or delete on price_tables
  for each row execute function renew_parent_club_revision();

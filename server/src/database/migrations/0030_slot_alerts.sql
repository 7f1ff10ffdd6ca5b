create table slot_alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  city_id uuid not null references cities,
  club_id uuid references clubs,
  sport sport not null,
  is_indoor_only boolean not null,
  date date not null,
  from_minute integer not null,
  to_minute integer not null,
  duration_minutes integer not null check (from_minute + duration_minutes <= to_minute),
  expires_at timestamptz not null,
  created_at timestamptz not null,
  constraint slot_alerts_one_per_search unique nulls not distinct
    (user_id, date, city_id, club_id, sport, is_indoor_only, from_minute, to_minute, duration_minutes)
);
create index on slot_alerts (city_id, date);

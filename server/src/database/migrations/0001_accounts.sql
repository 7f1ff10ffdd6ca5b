create domain sport as text check (value in ('padel', 'tennis'));

create table cities (
  id uuid primary key default gen_random_uuid(),
  names jsonb not null,
  latitude double precision not null,
  longitude double precision not null,
  time_zone text not null default 'Asia/Tbilisi',
  is_active boolean not null,
  sort_index integer not null unique
);

-- Coordinates are from GeoNames (CC BY 4.0), except Tbilisi's, which is Freedom Square.
insert into cities (sort_index, is_active, latitude, longitude, names) values
  (0, true, 41.6934, 44.8015, '{"en": "Tbilisi", "ka": "თბილისი", "ru": "Тбилиси", "uk": "Тбілісі"}'),
  (1, false, 41.6408, 41.6306, '{"en": "Batumi", "ka": "ბათუმი", "ru": "Батуми", "uk": "Батумі"}'),
  (2, false, 42.2679, 42.6946, '{"en": "Kutaisi", "ka": "ქუთაისი", "ru": "Кутаиси", "uk": "Кутаїсі"}'),
  (3, false, 41.5627, 44.9787, '{"en": "Rustavi", "ka": "რუსთავი", "ru": "Рустави", "uk": "Руставі"}'),
  (4, false, 41.9853, 44.1129, '{"en": "Gori", "ka": "გორი", "ru": "Гори", "uk": "Горі"}'),
  (5, false, 42.5084, 41.8680, '{"en": "Zugdidi", "ka": "ზუგდიდი", "ru": "Зугдиди", "uk": "Зугдіді"}'),
  (6, false, 41.9196, 45.4700, '{"en": "Telavi", "ka": "თელავი", "ru": "Телави", "uk": "Телаві"}');

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  telegram_id text unique,
  display_name text,
  photo_id uuid,
  language text not null check (language in ('en', 'ka', 'ru', 'uk')),
  city_id uuid references cities,
  main_sport sport not null default 'padel',
  muted_categories text[] not null default '{}',
  is_admin boolean not null default false,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table phone_codes (
  id bigint primary key generated always as identity,
  phone text not null,
  code_hash bytea not null,
  client_address text not null,
  is_new_number boolean not null,
  status text not null default 'sent' check (status in ('sent', 'used', 'undelivered')),
  attempt_count integer not null default 0,
  created_at timestamptz not null
);
create index on phone_codes (phone, id);
create index on phone_codes (created_at);

create table idempotency_records (
  user_id uuid not null references users on delete cascade,
  route_key text not null,
  key text not null,
  request_hash text not null,
  resource_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, route_key, key)
);

create table user_blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);

create table ratings (
  user_id uuid not null references users on delete cascade,
  sport sport not null,
  rating_milli integer not null check (rating_milli between 1000 and 7000),
  reliability integer not null default 0 check (reliability between 0 and 100),
  rated_match_count integer not null default 0,
  is_verified boolean not null default false,
  updated_at timestamptz not null,
  primary key (user_id, sport)
);

create table rating_history (
  id bigint primary key generated always as identity,
  user_id uuid not null,
  sport sport not null,
  reason text not null
    check (reason in ('questionnaire', 'match', 'verification', 'verification_undone')),
  match_id uuid check ((match_id is not null) = (reason = 'match')),
  actor_id uuid references users,
  before_milli integer,
  after_milli integer not null,
  created_at timestamptz not null,
  foreign key (user_id, sport) references ratings on delete cascade,
  unique (match_id, user_id)
);
create index on rating_history (user_id, sport, id);

create table notifications (
  id bigint primary key generated always as identity,
  user_id uuid not null references users on delete cascade,
  type text not null,
  params jsonb not null,
  actor_id uuid references users,
  path text not null,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, id);
create index on notifications (user_id) where not is_read;

create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android'))
);
create index on push_tokens (session_id);

create table admin_actions (
  id bigint primary key generated always as identity,
  admin_id uuid references users,
  action text not null,
  target_kind text not null check (target_kind in ('user', 'club', 'city', 'match', 'payment')),
  target_id uuid not null,
  created_at timestamptz not null
);

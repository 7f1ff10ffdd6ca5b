create table coaches (
  user_id uuid primary key references users,
  is_certified boolean not null default false,
  sports text[] not null check (sports <> '{}' and sports <@ '{padel, tennis}'),
  bios jsonb not null default '{"en": "", "ka": "", "ru": "", "uk": ""}',
  is_auto_accepting boolean not null default false,
  created_at timestamptz not null
);

create table coach_applications (
  coach_id uuid primary key references coaches,
  status text not null check (status in ('pending', 'certified', 'rejected', 'revoked')),
  sports text[] not null check (sports <> '{}' and sports <@ '{padel, tennis}'),
  certificate bytea not null,
  certificate_format text not null check (certificate_format in ('pdf', 'webp')),
  review_note text not null default '',
  submitted_at timestamptz not null
);

create table coach_clubs (
  coach_id uuid not null references coaches,
  club_id uuid not null references clubs,
  is_accepted boolean not null default false,
  weekly_hours jsonb not null default '[[], [], [], [], [], [], []]',
  hours_by_date jsonb not null default '{}',
  created_at timestamptz not null,
  primary key (coach_id, club_id)
);
create index on coach_clubs (club_id);

create table lesson_types (
  id uuid primary key default gen_random_uuid(),
  coach_id uuid not null references coaches,
  sport sport not null,
  kind text not null check (kind in ('private_lesson', 'play_hour')),
  duration_minutes integer not null check (duration_minutes in (60, 90, 120)),
  price_tetri integer not null check (price_tetri >= 0),
  unique (coach_id, sport, kind, duration_minutes)
);

create table lessons (
  id uuid primary key default gen_random_uuid(),
  coach_id uuid not null references coaches,
  lesson_type_id uuid references lesson_types on delete set null,
  kind text not null check (kind in ('private_lesson', 'play_hour')),
  sport sport not null,
  club_id uuid not null references clubs,
  court_id uuid,
  user_id uuid references users check (user_id <> coach_id),
  customer_name text,
  customer_phone text,
  note text not null default '',
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  coach_price_tetri integer not null check (coach_price_tetri >= 0),
  court_price_tetri integer not null check (court_price_tetri >= 0),
  payment_method text not null check (payment_method in ('cash', 'card')),
  is_paid_in_cash boolean not null default false,
  status text not null check (status in ('held', 'requested', 'confirmed', 'cancelled')),
  expires_at timestamptz check ((expires_at is not null) = (status in ('held', 'requested'))),
  free_cancellation_until timestamptz not null,
  cancellation_reason text
    check (cancellation_reason in ('player', 'coach', 'declined', 'club', 'coach_unavailable',
      'request_expired', 'hold_expired', 'hold_replaced', 'payment_failed'))
    check ((cancellation_reason is not null) = (status = 'cancelled')),
  is_reminded boolean not null default false,
  submitted_at timestamptz,
  created_at timestamptz not null,
  foreign key (club_id, court_id) references courts (club_id, id),
  -- The 2-hour bound lets a day query read a bounded range of the index on (coach_id, starts_at).
  check (ends_at > starts_at and ends_at - starts_at <= interval '2 hours'),
  constraint lessons_no_overlap
    exclude using gist (coach_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled')
);
create index on lessons (coach_id, starts_at);
create index on lessons (club_id, starts_at);
create index on lessons (lesson_type_id);
create index on lessons (user_id, starts_at) where user_id is not null;
create index on lessons (customer_phone, starts_at) where customer_phone is not null;
create index on lessons (expires_at) where expires_at is not null;
create unique index lessons_one_hold_per_user on lessons (user_id) where status = 'held';

create table verifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null unique generated always as identity,
  coach_id uuid not null references coaches,
  player_id uuid not null references users check (player_id <> coach_id),
  sport sport not null,
  before_milli integer,
  after_milli integer not null,
  was_verified boolean not null,
  is_undone boolean not null default false,
  created_at timestamptz not null
);
create index on verifications (player_id, sport);

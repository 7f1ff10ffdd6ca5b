create table matches (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  booking_id uuid references bookings,
  organiser_id uuid not null references users,
  sport sport not null,
  match_type text not null check (match_type in ('competitive', 'friendly')),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  min_rating_milli integer not null,
  max_rating_milli integer not null check (max_rating_milli >= min_rating_milli),
  is_verified_only boolean not null default false,
  description text not null default '',
  chat_url text,
  status text not null default 'open'
    check (status in ('open', 'full', 'scored', 'disputed', 'cancelled')),
  cancellation_reason text
    check (cancellation_reason in ('organiser', 'booking_cancelled', 'not_filled', 'result_voided'))
    check ((cancellation_reason is not null) = (status = 'cancelled')),
  reminded_starts_at timestamptz,
  created_at timestamptz not null,
  unique (id, starts_at, ends_at, status)
);
create unique index matches_one_per_booking on matches (booking_id)
  where booking_id is not null and status <> 'cancelled';
create index on matches (starts_at, id) where status = 'open';
create index on matches (starts_at, id) where status = 'full';
create index on matches (starts_at, id) where status = 'disputed';
create index on matches (organiser_id);

-- A row is an occupied seat. The cascading foreign key keeps a copy of the match's time and status
-- here, which the exclusion constraint needs.
create table match_seats (
  match_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  match_status text not null,
  seat_index smallint not null check (seat_index between 0 and 3),
  user_id uuid references users,
  guest_name text check (guest_name is null or user_id is null),
  before_milli smallint,
  after_milli smallint,
  k_factor_milli smallint,
  expected_score double precision,
  primary key (match_id, seat_index),
  unique (user_id, starts_at, match_id),
  check (num_nulls(before_milli, after_milli, k_factor_milli, expected_score) in (0, 4)),
  foreign key (match_id, starts_at, ends_at, match_status)
    references matches (id, starts_at, ends_at, status) on update cascade,
  constraint match_seats_no_overlap
    exclude using gist (user_id with =, tstzrange(starts_at, ends_at) with &&)
    where (match_status in ('open', 'full'))
);

create table match_results (
  match_id uuid primary key references matches,
  sets jsonb not null,
  is_last_set_unfinished boolean not null,
  status text not null default 'pending'
    check (status in ('pending', 'confirmed', 'disputed', 'voided')),
  reported_by uuid not null references users,
  auto_confirms_at timestamptz not null,
  confirmed_by uuid references users,
  disputed_by uuid references users,
  dispute_reason text,
  resolution text check (resolution in ('upheld', 'corrected', 'voided'))
);
create index on match_results (auto_confirms_at) where status = 'pending';

alter table rating_history add foreign key (match_id) references matches;

create table tournaments (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  organiser_id uuid not null references users,
  court_ids uuid[] not null check (cardinality(court_ids) > 0),
  court_price_tetri bigint not null default 0 check (court_price_tetri >= 0),
  sport sport not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  title text not null default '',
  description text not null default '',
  chat_url text,
  entry_fee_tetri integer not null default 0 check (entry_fee_tetri >= 0),
  format text not null check (format in ('americano', 'mexicano', 'king_of_hill')),
  max_players integer not null check (max_players in (8, 12, 16, 20, 24)),
  points_per_game integer not null check (points_per_game > 0),
  round_count integer not null check (round_count > 0),
  min_rating_milli integer not null default 1000,
  max_rating_milli integer not null default 7000 check (max_rating_milli >= min_rating_milli),
  is_verified_only boolean not null default false,
  seed integer not null,
  status text not null default 'open' check (status in ('open', 'running', 'finished', 'cancelled')),
  current_round integer not null default 0 check (current_round between 0 and round_count),
  reminded_starts_at timestamptz,
  created_at timestamptz not null,
  check (status = 'cancelled' or (status = 'open') = (current_round = 0))
);
create index on tournaments (starts_at, id) where status in ('open', 'running');
create index on tournaments (organiser_id, starts_at);

alter table bookings add foreign key (tournament_id) references tournaments;
create index on bookings (tournament_id) where tournament_id is not null;

create table tournament_entries (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments,
  join_order bigint generated always as identity,
  user_id uuid references users,
  guest_name text check ((guest_name is null) <> (user_id is null)),
  is_waitlisted boolean not null,
  is_absent boolean not null default false,
  has_paid boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, tournament_id)
);
create index on tournament_entries (tournament_id, is_waitlisted, join_order);

create table tournament_substitutions (
  id bigint primary key generated always as identity,
  tournament_id uuid not null references tournaments,
  entry_id uuid not null references tournament_entries,
  last_round_number integer not null,
  user_id uuid references users,
  guest_name text check ((guest_name is null) <> (user_id is null))
);
create index on tournament_substitutions (tournament_id);
create index on tournament_substitutions (entry_id);

create table tournament_games (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments,
  round_number integer not null check (round_number > 0),
  court_index integer not null,
  court_id uuid not null references courts,
  team_a uuid[] not null check (cardinality(team_a) = 2),
  team_b uuid[] not null check (cardinality(team_b) = 2 and not team_a && team_b),
  score_a integer check (score_a >= 0),
  score_b integer check (score_b >= 0),
  is_scored_by_organiser boolean not null default false,
  check ((score_a is null) = (score_b is null)),
  unique (tournament_id, round_number, court_index)
);

create table tournament_byes (
  tournament_id uuid not null references tournaments,
  entry_id uuid not null references tournament_entries,
  round_number integer not null,
  primary key (entry_id, round_number)
);
create index on tournament_byes (tournament_id);

create table tournament_score_edits (
  id bigint primary key generated always as identity,
  game_id uuid not null references tournament_games,
  operation_id text not null,
  author_id uuid not null references users,
  score_a integer not null,
  score_b integer not null,
  created_at timestamptz not null,
  unique (game_id, author_id, operation_id)
);

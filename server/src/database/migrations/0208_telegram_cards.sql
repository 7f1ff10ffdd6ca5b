-- A row lasts as long as its match, so that a deleted account's name can be taken off an old card.
create table telegram_cards (
  id text primary key,
  match_id uuid not null references matches on delete cascade,
  language text not null check (language in ('en', 'ka', 'ru', 'uk')),
  content_hash text,
  refresh_at timestamptz,
  paused_until timestamptz not null
);
create index on telegram_cards (match_id);
create index on telegram_cards (refresh_at) where refresh_at is not null;

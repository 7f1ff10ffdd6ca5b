-- A player who has qualified for a rank. Triggers keep city_id and rating_milli current.
create table ranking_entries (
  user_id uuid not null,
  sport sport not null,
  city_id uuid,
  rating_milli integer not null,
  ranked_until timestamptz not null,
  primary key (user_id, sport),
  foreign key (user_id, sport) references ratings on delete cascade
);
create index on ranking_entries (city_id, sport, rating_milli, user_id) include (ranked_until);
create index on ranking_entries (ranked_until);

-- A histogram of ranking_entries. A rank is a sum over at most 601 of these rows, however many
-- players a city has.
create table ranking_counts (
  city_id uuid not null,
  sport sport not null,
  rating_milli integer not null,
  player_count integer not null check (player_count >= 0),
  primary key (city_id, sport, rating_milli)
);

create function fill_ranking_entry() returns trigger language plpgsql as $$
begin
  select round(rating_milli, -1), case when suspended_at is null and deleted_at is null then city_id end
    into new.rating_milli, new.city_id
    from ratings join users on users.id = user_id
    where user_id = new.user_id and sport = new.sport;
  return new;
end $$;

create function count_ranking_entry() returns trigger language plpgsql as $$
begin
  update ranking_counts set player_count = player_count - 1
    where city_id = old.city_id and sport = old.sport and rating_milli = old.rating_milli;
  if new.city_id is not null then
    insert into ranking_counts values (new.city_id, new.sport, new.rating_milli, 1)
      on conflict (city_id, sport, rating_milli)
      do update set player_count = ranking_counts.player_count + 1;
  end if;
  return null;
end $$;

-- Serializes the writers: they would otherwise deadlock on rows of ranking_counts, or insert an
-- entry with a city that a concurrent transaction is changing.
create function lock_ranking() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(tg_relid::bigint);
  return null;
end $$;

create trigger lock_ranking before insert or update or delete on ranking_entries
  for each statement execute function lock_ranking();
create trigger fill_entry before insert or update on ranking_entries
  for each row execute function fill_ranking_entry();
create trigger count_entry after insert or update or delete on ranking_entries
  for each row execute function count_ranking_entry();

-- Runs fill_ranking_entry on a user's entries. The trigger's argument names the user id column.
create function refresh_ranking_entries() returns trigger language plpgsql as $$
begin
  update ranking_entries set ranked_until = ranked_until
    where user_id = (to_jsonb(new) ->> tg_argv[0])::uuid;
  return null;
end $$;

-- Deferred to the commit, so that the ranking's lock is the transaction's last.
create constraint trigger refresh_ranking after update of rating_milli on ratings
  initially deferred for each row execute function refresh_ranking_entries('user_id');
create constraint trigger refresh_ranking after update of city_id, suspended_at, deleted_at on users
  initially deferred for each row execute function refresh_ranking_entries('id');

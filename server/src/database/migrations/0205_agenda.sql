-- Gives each of a user's commitments an index by user and time.

create index on orders (customer_id, ends_at) where booker_id is null;

drop index matches_organiser_id_idx;
create index on matches (organiser_id, starts_at);

alter table tournament_entries add tournament_starts_at timestamptz;
update tournament_entries set tournament_starts_at = starts_at
from tournaments where tournaments.id = tournament_id;
alter table tournament_entries alter tournament_starts_at set not null;
create index on tournament_entries (user_id, tournament_starts_at);

create function fill_tournament_start() returns trigger language plpgsql as $$
begin
  select starts_at into new.tournament_starts_at from tournaments where id = new.tournament_id;
  return new;
end $$;
create trigger fill_tournament_start before insert on tournament_entries
  for each row execute function fill_tournament_start();

create function copy_tournament_start() returns trigger language plpgsql as $$
begin
  update tournament_entries set tournament_starts_at = new.starts_at where tournament_id = new.id;
  return null;
end $$;
create trigger copy_start after update of starts_at on tournaments
  for each row when (old.starts_at <> new.starts_at) execute function copy_tournament_start();

-- A score can be reported at any time after its match, so no range of starts holds the pending ones.
alter table match_seats add is_result_pending boolean not null default false;
update match_seats set is_result_pending = true
where match_id in (select match_id from match_results where status = 'pending');
create index on match_seats (user_id) where is_result_pending;

create function copy_result_status() returns trigger language plpgsql as $$
begin
  update match_seats set is_result_pending = not is_result_pending
    where match_id = new.match_id and is_result_pending <> (new.status = 'pending');
  return null;
end $$;
create trigger copy_status after insert or update of status on match_results
  for each row execute function copy_result_status();

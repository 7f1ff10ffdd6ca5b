// Records why a seat or an entry was deleted, judged from the rows around it and not from a notification,
// which the acting organiser does not get.
import { defineTrigger, HISTORY_COLUMNS } from './history.ts';

/** The other entry may have ended or moved since the request read it. */
const HAS_OVERLAPPING_ENTRY = `(
  exists (
    select from tournament_entries as entries join tournaments as others on others.id = tournament_id
    where entries.user_id = old.user_id and others.status <> 'cancelled'
      and others.starts_at < tournaments.ends_at and others.ends_at > tournaments.starts_at)
  or exists (
    select from changes where user_id = old.user_id and kind = 'an entry'
      and subject_id <> old.tournament_id and not precedes_request(transaction_id)))`;

const IS_BANNED = `exists (
  select from users, phone_hash_key, club_bans as bans where users.id = old.user_id
    and bans.club_id = tournaments.club_id and phone_hash = sha256(key || convert_to(phone, 'utf8')))`;

export const CREATE_REMOVAL_HISTORY = [
  `create table removals (name text, key text, cause text, ${HISTORY_COLUMNS});`,
  defineTrigger(
    'record_entry_removal',
    'delete on tournament_entries',
    'true',
    `insert into removals (name, key, cause)
     select 'entry', id || ' ' || coalesce(old.user_id::text, old.guest_name), case
       when old.is_waitlisted and status = 'finished' then 'the finish'
       when old.is_waitlisted and ${IS_BANNED} then 'a ban'
       when get_request_value('route') like 'PATCH %' and ${HAS_OVERLAPPING_ENTRY} then 'an overlap'
       when old.is_partner_guest and not exists (
         select from tournament_entries where tournament_id = old.tournament_id and team_id = old.team_id)
         then 'a leaving partner' end
     from tournaments where id = old.tournament_id`,
  ),
  defineTrigger(
    'record_guest_removal',
    'delete on match_seats',
    'old.user_id is null',
    `insert into removals (name, key, cause)
     select 'seat', match_id || ' ' || old.guest_name, 'a player' from match_seats
     where (match_id, seat_index, user_id::text) = (old.match_id, old.seat_index, get_request_value('actor_id'))`,
    { isDeferred: true },
  ),
].join('');

/** Selects the name and key of each fact whose latest removal was a side effect that a rule demands. */
export const SELECT_CAUSED_REMOVALS = `
  select name, key from (
    select distinct on (name, key) * from removals order by name, key, history_index desc) as latest
  where cause is not null`;

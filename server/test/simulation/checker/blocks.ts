// No blocked time is free or booked, except by the games that had started when the block was made.
import { defineTrigger } from './history.ts';

/** A tournament that its organiser has started early counts as started, with its linked bookings. */
export const CREATE_BLOCK_HISTORY = `
  create table started_games (block_id uuid, court_id uuid, owner_id uuid, spans tstzmultirange);
  ${defineTrigger(
    'record_started_games',
    'insert on court_blocks',
    'true',
    `insert into started_games
     select new.id, reservations.court_id, owner_id,
       range_agg(tstzrange(reservations.starts_at, reservations.ends_at))
     from reservations join orders on orders.id = owner_id left join bookings on bookings.id = owner_id
       left join tournaments on tournaments.id = coalesce(tournament_id, owner_id)
     where reservations.court_id = any(new.court_ids) and reservations.ends_at > new.starts_at
       and orders.status <> 'held'
       and (coalesce(tournaments.starts_at, orders.starts_at) <= new.created_at or tournaments.status = 'running')
     group by reservations.court_id, owner_id`,
  )}`;

export const BLOCK_CHECKS = {
  'a court block leaves some of its time free': `
    select id, court from court_blocks, unnest(court_ids) as court
    where not tstzrange(starts_at, ends_at) <@ (
      select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from reservations
      where court_id = court and hold_expires_at is null)`,
  'a reservation was made inside a court block': `
    select block_id, owner_id
    from (select id as block_id, unnest(court_ids) as court_id, tstzrange(starts_at, ends_at) as blocked_span
        from court_blocks) as blocks
      join reservations using (court_id) left join started_games using (block_id, court_id, owner_id)
    where kind <> 'block' and not blocked_span * tstzrange(starts_at, ends_at) <@ coalesce(spans, '{}')`,
};

// No blocked time is free or booked, except by the games that had started when the block was made.
import { defineTrigger } from './history.ts';

/** A tournament that its organiser has started early counts as started, with its linked bookings. */
export const CREATE_BLOCK_HISTORY = `
  create table started_games (block_id uuid, court_id uuid, owner_id uuid, spans tstzmultirange);
  create index on started_games (block_id);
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

/** Bounds the range of the index that each block reads. */
const IS_NEAR_BLOCK = `reservations.court_id = court
  and reservations.starts_at between blocks.starts_at - interval '24 hours' and blocks.ends_at`;

export const BLOCK_CHECKS = {
  'a court block leaves some of its time free': `
    select id, court from court_blocks as blocks, unnest(court_ids) as court
    where not tstzrange(starts_at, ends_at) <@ (
      select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from reservations
      where ${IS_NEAR_BLOCK} and hold_expires_at is null)`,
  'a reservation was made inside a court block': `
    select id, court from court_blocks as blocks, unnest(court_ids) as court
    where (
      select count(*) from reservations
      where ${IS_NEAR_BLOCK} and kind <> 'block' and ends_at > blocks.starts_at
        and not tstzrange(blocks.starts_at, blocks.ends_at) * tstzrange(starts_at, ends_at) <@ coalesce((
          select spans from started_games
          where (block_id, court_id, owner_id) = (blocks.id, court, reservations.owner_id)), '{}')) > 0`,
};

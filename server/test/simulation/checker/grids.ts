// A day's grid, from any server, offers exactly the starts that the committed reservations leave free.
import { defineTrigger } from './history.ts';

export const CREATE_GRID_HISTORY = `
  create table grid_reads (
    court_id uuid, read_at timestamptz, duration interval, server_index integer,
    offered_starts timestamptz[], free_starts timestamptz[], reserved_start_count integer);

  create table court_writes (court_id uuid, transaction_id xid8 default pg_current_xact_id());
  create index on court_writes (court_id, transaction_id);
  ${defineTrigger(
    'record_court_write',
    'insert or update or delete on reservations',
    'true',
    'insert into court_writes select unnest(array_remove(array[old.court_id, new.court_id], null))',
  )}`;

export async function getSnapshot(client) {
  return (await client.query('select pg_current_snapshot() as snapshot')).rows[0].snapshot;
}

/**
 * Stores each court of `grid` beside its free starts at `readAt`. A court whose reservations have changed
 * since `snapshot`, which precedes the request, is left out: either state would be a valid answer.
 */
export async function storeGridRead(client, { grid, snapshot, readAt, ...request }) {
  const { clubId, dayStartsAt, durationMinutes, serverIndex } = request;
  const startsByCourtId = Object.fromEntries(
    grid.courts.map(({ id, slots }) => [id, slots.map(({ startsAt }) => startsAt)]),
  );
  await client.query(
    `insert into grid_reads
     select id, $3, $4, $5,
       array(select jsonb_array_elements_text($6::jsonb -> id::text)::timestamptz),
       coalesce(array_agg(start order by start) filter (where not is_reserved), '{}'),
       count(*) filter (where is_reserved)
     from (
       select courts.id, start, exists (
         select from reservations where court_id = courts.id and ends_at > start
           and starts_at > start - interval '24 hours' and starts_at < start + $4::interval
           and coalesce(hold_expires_at, 'infinity') > $3) as is_reserved
       from courts, generate_series($2::timestamptz, $2::timestamptz + '23:30', '30 minutes') as start
       where club_id = $1 and start > $3::timestamptz and (
         select count(*) from court_writes where court_id = courts.id
           and transaction_id >= pg_snapshot_xmin($7) and not pg_visible_in_snapshot(transaction_id, $7)) = 0
     ) as starts group by id`,
    [
      clubId,
      dayStartsAt,
      readAt,
      `${durationMinutes} minutes`,
      serverIndex,
      startsByCourtId,
      snapshot,
    ],
  );
}

export const GRID_CHECKS = {
  "a day's grid differs from the reservations": `
    select court_id, read_at, duration::text, server_index,
      array(select unnest(offered_starts) except select unnest(free_starts)) as extra_starts,
      array(select unnest(free_starts) except select unnest(offered_starts)) as missing_starts
    from grid_reads where offered_starts <> free_starts`,
};

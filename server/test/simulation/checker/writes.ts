// Every acknowledged write survives a crash, and a retried request takes effect once.

/** For each kind of row whose id the server chooses, selects the id and the creator. */
const CREATION_QUERIES = {
  booking: 'select id, coalesce(user_id, created_by) from bookings',
  block: 'select id, created_by from court_blocks',
  lesson: 'select id, coalesce(user_id, coach_id) from lessons',
  match: 'select id, organiser_id from matches',
  tournament: 'select id, organiser_id from tournaments',
  verification: 'select id, coach_id from verifications',
};

/** For each name of a fact that an operation records, selects the stored keys and values. */
const FACT_QUERIES = {
  ...CREATION_QUERIES,
  bookingCourt: 'select id, court_id from bookings',
  bookingStart: 'select id, extract(epoch from starts_at)::bigint * 1000 from bookings',
  bookingDuration: 'select id, extract(epoch from ends_at - starts_at)::bigint / 60 from bookings',
  bookingCancelled: `select id, status = 'cancelled' from bookings`,
  deskPayment: `select booking_id || ' ' || amount_tetri, count(*) from desk_payments group by 1`,
  lessonAccepted: `select id, status = 'confirmed'
    or cancellation_reason in ('player', 'coach', 'club', 'coach_unavailable') from lessons`,
  lessonCancelled: `select id, status = 'cancelled' from lessons`,
  matchBooking: 'select id, booking_id from matches',
  matchCancelled: `select id, status = 'cancelled' from matches`,
  seat: `select match_id || ' ' || user_id, seat_index from match_seats`,
  result: `select match_id, replace(sets::text, ' ', '') from match_results`,
  resultConfirmed: `select match_id, status = 'confirmed' from match_results`,
  resultDisputed: 'select match_id, disputed_by is not null from match_results',
  resolution: 'select match_id, resolution from match_results',
  tournamentStart: 'select id, extract(epoch from starts_at)::bigint * 1000 from tournaments',
  tournamentStatus: 'select id, status from tournaments',
  entry: `select tournament_id || ' ' || coalesce(user_id::text, guest_name), count(*)
    from tournament_entries group by 1`,
  round: `select distinct tournament_id || ' ' || round_number, true from tournament_games`,
  gameScore: 'select id, score_a from tournament_games',
  scoreEdit: 'select operation_id, count(*) from tournament_score_edits group by 1',
  verificationUndone: 'select id, is_undone from verifications',
  pushToken: 'select user_id, true from push_tokens join sessions on sessions.id = session_id',
  accountDeleted: 'select id, deleted_at is not null from users',
};

/** Selects the facts that a product rule removes as a side effect of another write. */
const REMOVABLE_FACTS = `
  -- Deleting an account frees its seats and entries, and ends its sessions.
  select name, key from writes join users on users.id::text = right(key, 36)
    where name in ('seat', 'entry', 'pushToken') and deleted_at is not null
  -- Moving a match unseats, and notifies, a player who has another match at the new time.
  union select 'seat', right(path, 36) || ' ' || user_id from notifications
    where type = 'matches.movedWithConflict'
  -- Finishing a tournament discards its waitlist, and a last round without a score.
  union select 'entry', key from writes join tournaments on id::text = left(key, 36)
    where name = 'waitlisted' and status = 'finished'
  union select 'round', id || ' ' || current_round + 1 from tournaments where status = 'finished'`;

const quoteNames = (queries) =>
  Object.keys(queries)
    .map((name) => `'${name}'`)
    .join();

export const CREATE_STORED_FACTS = `create temporary table stored_facts as ${Object.entries(
  FACT_QUERIES,
)
  .map(
    ([name, query]) =>
      `select '${name}' as name, key::text, value::text from (${query}) as facts (key, value)`,
  )
  .join(' union all ')}`;

export const WRITE_CHECKS = {
  // A write can be the last one unless an acknowledged write started after it had ended.
  'an acknowledged write is not stored': `
    with latest as (
      select name, key, max(start_index) as latest_start_index from writes
      where is_acknowledged and name in (${quoteNames(FACT_QUERIES)}) group by name, key
    ), candidates as (
      select name, key, array_agg(value) as expected_values from writes join latest using (name, key)
      where end_index > latest_start_index group by name, key)
    select name, key, expected_values, value
    from candidates left join stored_facts using (name, key)
    where array_position(expected_values, value) is null
      and not (value is null and (name, key) in (${REMOVABLE_FACTS}))`,
  // Only a client whose account was deleted before its retry cannot learn the id.
  'a row was created twice, or by a refused request': `
    select name, value as creator_id from stored_facts
    where name in (${quoteNames(CREATION_QUERIES)}) and not exists (
      select from writes where (name, key) = (stored_facts.name, stored_facts.key))
    except all select name, value from writes join users on users.id::text = value
      where not is_acknowledged and deleted_at is not null`,
  'a refused write is stored': `
    select name, key, value from stored_facts
    where name in ('deskPayment', 'seat', 'result', 'entry', 'round', 'scoreEdit')
    except select name, key, value from writes
    except select 'seat', id || ' ' || organiser_id, '0' from matches`,
  'a lifted block still occupies a court': `
    select owner_id, ends_at from reservations join writes on key = owner_id::text
    where name = 'blockLifted' and is_acknowledged and ends_at > ended_at`,
  "a booking's paid amount differs from its desk payments": `
    select bookings.id, desk_paid_tetri from bookings left join desk_payments on booking_id = bookings.id
    group by bookings.id having desk_paid_tetri <> coalesce(sum(amount_tetri), 0)`,
};

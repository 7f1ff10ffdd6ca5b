// Every acknowledged write survives a crash, and a retried request takes effect once.
import { SELECT_CAUSED_REMOVALS } from './removals.ts';

const selectFirstWeeks = (table) => `select id, coalesce(booker_id, created_by)
  from orders join ${table} using (id) where id = coalesce(series_id, id)`;

/** For each kind of row whose id the server chooses, selects the id and the creator. */
const CREATION_QUERIES = {
  booking: selectFirstWeeks('bookings'),
  block: 'select id, created_by from court_blocks',
  lesson: selectFirstWeeks('lessons'),
  class: selectFirstWeeks('classes'),
  enrollment: `select distinct on (inserted_by) id, coalesce(booker_id, created_by)
    from orders join enrollments using (id) order by inserted_by, insertion_index`,
  match: 'select id, organiser_id from matches',
  sale: `select id, created_by from orders where kind in ('sale', 'credit_purchase')`,
  tournament: 'select id, organiser_id from tournaments',
  verification: 'select id, coach_id from verifications',
};

const selectKeys = (name) => `(select key from writes where name = '${name}' and key is not null)`;

/** A merge, "Not mine" and the deletion of an account overwrite what staff have typed. */
const INTACT_CUSTOMERS = `customers where phone is not null and name is not null
  and id::text not in ${selectKeys('mergeTarget')}`;
const IS_UNEXTENDED = `coalesce(series_id, id)::text not in ${selectKeys('seriesExtended')}`;
const HAS_ORIGINAL_PHONE = `id::text not in ${selectKeys('customerPhone')}`;

/** These omit the keys whose value another kind of write may have changed. */
const PARTIAL_FACT_QUERIES = {
  typedPrice: `select order_id, price_tetri from payee_balances
    where order_id not in (select order_id from charges where duration_minutes is not null)`,
  noShow: `select id, is_no_show from orders where id::text not in ${selectKeys('bookingMoved')}`,
  weekCount: `select coalesce(series_id, id), count(*) from order_series where ${IS_UNEXTENDED} group by 1`,
  seriesCancelled: `select series_id, bool_and(status = 'cancelled')
    from orders join order_series using (id) where id <> series_id and ${IS_UNEXTENDED} group by 1`,
  coachCash: `select orders.id, coalesce(sum(amount_tetri), 0) > 0
    from orders left join ledger_entries as entries on order_id = orders.id and received_by = 'coach'
    group by orders.id having count(*) filter (where entries.kind = 'return') = 0`,
  customerPhone: `select id, phone from ${INTACT_CUSTOMERS}`,
  customerTrusted: `select id, is_trusted from ${INTACT_CUSTOMERS}`,
  customerDiscount: `select id, discount_percent from ${INTACT_CUSTOMERS}`,
  customerBanned: `select id, (club_id, sha256(key || convert_to(phone, 'utf8')))
      in (select club_id, phone_hash from club_bans)
    from phone_hash_key, ${INTACT_CUSTOMERS} and ${HAS_ORIGINAL_PHONE}`,
  linkAnswered: `select id, user_id is not null from ${INTACT_CUSTOMERS} and ${HAS_ORIGINAL_PHONE}`,
};

/** For each name of a fact that an operation records, selects the stored keys and values. */
const FACT_QUERIES = {
  ...CREATION_QUERIES,
  ...PARTIAL_FACT_QUERIES,
  bookingCourt: 'select id, court_id from bookings',
  orderStart: 'select id, extract(epoch from starts_at)::bigint * 1000 from orders',
  bookingDuration: 'select id, extract(epoch from ends_at - starts_at)::bigint / 60 from orders',
  weekSeries: 'select id, series_id from bookings',
  orderSubmitted: 'select id, submitted_at is not null from orders',
  orderCancelled: `select id, status = 'cancelled' from orders`,
  deskReversal: `select reversed_transfer_id, count(distinct transfer_id) from ledger_entries
    where kind = 'reversal' and received_by = 'club' group by 1`,
  fee: `select order_id || ' ' || payee, fee_tetri from payee_balances`,
  productQuantity: 'select order_id, coalesce(sum(quantity), 0) from charges group by 1',
  shiftCash: 'select id, expected_cash_tetri from shifts',
  refundClosed: 'select id, closed_by from refunds where closed_by is not null',
  customer: 'select id, true from customers',
  payeePrice: `select order_id || ' ' || payee, price_tetri from payee_balances`,
  lessonAccepted: `select id, status = 'confirmed'
    or cancellation_reason in ('player', 'coach', 'club', 'coach_unavailable') from orders`,
  classCapacity: 'select id, max_students from classes',
  matchBooking: 'select id, booking_id from matches',
  matchVisibility: 'select id, visibility from matches',
  matchCancelled: `select id, status = 'cancelled' from matches`,
  seat: `select match_id || ' ' || coalesce(user_id::text, guest_name), seat_index from match_seats`,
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
  -- Moving a match unseats, and notifies, a player who has another match then, or is banned there.
  union select 'seat', right(path, 36) || ' ' || user_id from sent_messages
    where type in ('matches.movedWithConflict', 'matches.movedToUnavailableClub')
  union ${SELECT_CAUSED_REMOVALS}
  -- Finishing a tournament discards a last round without a score.
  union select 'round', id || ' ' || current_round + 1 from tournaments where status = 'finished'`;

const quoteNames = (queries) =>
  Object.keys(queries)
    .map((name) => `'${name}'`)
    .join();

const selectCancellations = (condition) => `
  select coalesce(series_id, id), true from orders join order_series using (id)
  where kind in ('booking', 'lesson') and ${condition}`;

/** Only a request stores these facts. The first four may be acknowledged without an effect. */
const REQUESTED_FACT_QUERIES = {
  cancelledByCustomer: selectCancellations(`cancellation_reason = 'player'
    and cancelled_by not in (select id from users where deleted_at is not null)`),
  // A new court block cancels whatever it covers.
  cancelledByProvider: selectCancellations(`cancellation_reason in ('club', 'coach', 'declined')
    and (cancelled_by, cancelled_at) not in (select created_by, created_at from court_blocks)`),
  waiver: `select order_id || ' ' || payee, true from charges where kind = 'waiver'`,
  coachWriteOff: `select order_id, true from charges where kind = 'write_off' and payee = 'coach'`,
  ...Object.fromEntries(
    ['deskReversal', 'refundClosed', 'seat', 'result', 'entry', 'round', 'scoreEdit'].map(
      (name) => [name, FACT_QUERIES[name]],
    ),
  ),
};

function selectStoredFacts(queries) {
  const selections = Object.entries<string>(queries).map(
    ([name, query]) =>
      `select '${name}' as name, key::text, value::text from (${query}) as facts (key, value)`,
  );
  return `(${selections.join(' union all ')}) as stored_facts`;
}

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
    from candidates left join ${selectStoredFacts(FACT_QUERIES)} using (name, key)
    where array_position(expected_values, value) is null
      and not (value is null and name in (${quoteNames(PARTIAL_FACT_QUERIES)}))
      and not (value is null and (name, key) in (${REMOVABLE_FACTS}))`,
  // Only a client whose account was deleted before its retry cannot learn the id.
  'a row was created twice, or by a refused request': `
    select name, value as creator_id from ${selectStoredFacts(CREATION_QUERIES)}
    where not exists (
      select from writes where (name, key) = (stored_facts.name, stored_facts.key))
    except all select name, value from writes join users on users.id::text = value
      where not is_acknowledged and deleted_at is not null`,
  'a refused write is stored': `
    select name, key, value from ${selectStoredFacts(REQUESTED_FACT_QUERIES)}
    except select name, key, value from writes
    except select 'seat', id || ' ' || organiser_id, '0' from matches`,
  'a removed court block still occupies a court': `
    select owner_id, ends_at from reservations join writes on key = owner_id::text
    where name = 'courtBlockRemoved' and is_acknowledged and ends_at > ended_at`,
};

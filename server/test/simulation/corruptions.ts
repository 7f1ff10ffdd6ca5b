// For each check, a change to a finished run's tables that breaks its rule.
// The rows that it needs are abundant in any run, or one of an operation's `cases`.
import { IS_DEBT_PAYMENT } from './checker/debts.ts';

/** Changes one row of `table` that matches `condition`. */
const updateRow = (table, assignment, condition = 'true') =>
  `update ${table} set ${assignment}
   where ctid = (select ctid from ${table} where ${condition} limit 1)`;

const deleteRow = (table, condition = 'true') =>
  `delete from ${table} where ctid = (select ctid from ${table} where ${condition} limit 1)`;

const updateEntry = (assignment, condition) => updateRow('ledger_entries', assignment, condition);

const CONFIRMED_BOOKING = `kind = 'booking' and status = 'confirmed'`;
const CARD_PAYMENT = `kind = 'payment' and method = 'card'`;
const DESK_PAYMENT = `kind = 'payment' and received_by = 'club' and method <> 'credit'`;
const DESK_RETURN = `kind = 'return' and share_id is null and received_by = 'club'`;
const NO_SCORE = 'score_a = null, score_b = null, finish_order = null';
const RESTORE_ENROLLMENTS = `update orders set status = 'confirmed', cancellation_reason = null
  where kind = 'enrollment' and submitted_at is not null`;
const ADD_ONE_TETRI = 'amount_tetri = amount_tetri + 1';
const SUBTRACT_LARGE_AMOUNT = 'amount_tetri = amount_tetri - 100000000';

const BEGIN_REQUEST = `select begin_request(gen_random_uuid(), 'corruption');`;
/** Transaction 3 is a database's first, so these bans precede the request. */
const BAN_EVERYONE = `
  insert into club_bans (club_id, phone_hash, created_at, written_by)
  select clubs.id, sha256(key || convert_to(users.phone, 'utf8')), now(), '3'
  from clubs, users, phone_hash_key where users.phone is not null on conflict do nothing;
  ${BEGIN_REQUEST}`;
const EXTEND_BOOKINGS = `${BEGIN_REQUEST}
  update orders set ends_at = ends_at + '1 minute' where ${CONFIRMED_BOOKING};`;
/** Opens a window for each order, and holds a notification when repeated. */
const UPSERT_WINDOWS = `
  insert into notification_windows (subject, user_id, actor_id, ends_at)
  select id, booker_id, booker_id, now() from orders where booker_id is not null
  on conflict (subject, user_id, actor_id) do update
    set held_contents = jsonb_build_object('slot', jsonb_build_object('path', excluded.subject));`;

export const CORRUPTIONS = {
  'a court is booked twice': `update orders set ends_at = 'infinity' where ${CONFIRMED_BOOKING}`,
  'a coach is booked twice': `update orders set ends_at = 'infinity' where kind = 'lesson'`,
  'a class is overfilled, or is cancelled and has a student': RESTORE_ENROLLMENTS,
  "an enrollment's seat disagrees with its order": RESTORE_ENROLLMENTS,
  'an enrollment has another time than its class': `${RESTORE_ENROLLMENTS};
    update orders set ends_at = ends_at + '1 minute' where kind = 'class'`,
  "a day's grid differs from the reservations": updateRow(
    'grid_reads',
    'offered_starts = offered_starts || read_at',
  ),
  'a player sits in two matches at once': `
    alter table match_seats drop constraint match_seats_no_overlap;
    update matches set status = 'full', cancellation_reason = null, ends_at = 'infinity' where booking_id is null`,
  'a confirmed booking or lesson has no reservation': deleteRow('reservations', `kind = 'booking'`),
  'a reservation has no booking or lesson': updateRow(
    'reservations',
    'owner_id = gen_random_uuid()',
    `kind = 'booking'`,
  ),
  'a court block leaves some of its time free': `delete from reservations where kind = 'block'`,
  'a reservation was made inside a court block': `update reservations set kind = 'booking' where kind = 'block'`,
  'a tournament lacks some of its court time': `update tournaments set status = 'open', current_round = 0`,
  "a match's status disagrees with its seat count": deleteRow(
    'match_seats',
    `match_status = 'scored'`,
  ),
  'an invitation or a subscription outlives a seat, a score or a cancellation': `
    insert into seat_subscriptions select 'match', match_id, user_id, now() from match_seats limit 1`,
  'a tournament is overfilled, or has both a free spot and a waitlist': updateRow(
    'tournament_entries',
    'is_waitlisted = true',
    `not is_waitlisted and tournament_id in (select id from tournaments where format <> 'groups_knockout')`,
  ),
  'a game names a missing entry, or an entry plays twice in a round': updateRow(
    'tournament_games',
    'team_a[1] = gen_random_uuid()',
    'stage is null',
  ),
  'two partners have different positions, or are in a format without pairs': updateRow(
    'tournament_entries',
    'join_order = 0',
    'team_id in (select team_id from tournament_entries group by 1 having count(*) = 2)',
  ),
  'a team is on two courts at once': `
    drop index tournament_games_one_per_court;
    update tournament_games set ${NO_SCORE}, source_a = 'seed:1', court_id = (select id from courts limit 1)
    where stage is not null`,
  'a final has begun before the games that lead to it have results': `
    update tournament_seeds set withdrawal = null;
    update tournament_games set ${NO_SCORE}, court_id = null where stage is not null;
    update tournament_games set court_id = (select id from courts limit 1) where stage = 'final'`,
  'a game accepted scores for different teams': `insert into writes (name, key, value, is_acknowledged)
    select name, key, '0 0', true from writes where name = 'gameTeams'`,

  'a rating differs from the end of its history': updateRow(
    'ratings',
    'rating_milli = rating_milli + 1',
  ),
  'a rating change does not start where the previous one ended': updateRow(
    'rating_history',
    'before_milli = before_milli + 1',
    'before_milli is not null',
  ),
  'a result was rated from an outdated rating':
    'update match_seats set before_milli = before_milli + 1',
  'a result does not count exactly once for each of its players': deleteRow(
    'rating_history',
    `reason = 'match'`,
  ),
  'a verification or its undoing does not count exactly once': deleteRow(
    'rating_history',
    `reason like 'verification%'`,
  ),

  'a record is linked to an account that is deleted or has another number': updateRow(
    'customers',
    'phone = null',
    'user_id is not null',
  ),
  "an order's customer is a record of another club or coach":
    'update orders set customer_id = (select id from customers limit 1)',

  'a banned customer got an order': `${BAN_EVERYONE}
    insert into orders select (jsonb_populate_record(orders, jsonb_build_object('id', gen_random_uuid()))).*
    from orders where ${CONFIRMED_BOOKING}`,
  'a banned customer got a seat': `${BAN_EVERYONE}
    with seats as (delete from match_seats returning *) insert into match_seats select * from seats`,
  'a banned customer got an entry': `${BAN_EVERYONE}
    update tournament_entries set is_waitlisted = true;
    update tournament_entries set is_waitlisted = false`,

  'someone else changed an order without a notification': EXTEND_BOOKINGS,
  'someone else changed a seat without a notification': `${BEGIN_REQUEST} delete from match_seats`,
  'someone else changed an entry without a notification': `${BEGIN_REQUEST}
    update tournaments set entry_fee_tetri = entry_fee_tetri + 1`,
  "the held notification of a subject's last change was never sent": `${EXTEND_BOOKINGS}
    ${UPSERT_WINDOWS} ${UPSERT_WINDOWS}
    delete from notification_windows`,

  'a debt payment does not settle its order': updateEntry(ADD_ONE_TETRI, IS_DEBT_PAYMENT),
  'a write-off is negative, or exceeds what is unpaid': updateRow(
    'charges',
    SUBTRACT_LARGE_AMOUNT,
    `kind = 'write_off'`,
  ),

  'an acknowledged write is not stored': updateRow(
    'orders',
    `ends_at = ends_at + '1 minute'`,
    `${CONFIRMED_BOOKING} and id::text in (
      select key from writes where name = 'bookingDuration' and is_acknowledged)`,
  ),
  'a row was created twice, or by a refused request': updateRow(
    'verifications',
    'id = gen_random_uuid()',
  ),
  'a refused write is stored': updateEntry(
    'reversed_transfer_id = gen_random_uuid()',
    `kind = 'reversal' and received_by = 'club'`,
  ),
  'a removed court block still occupies a court': `update reservations set owner_id = (
    select key::uuid from writes where name = 'courtBlockRemoved' and is_acknowledged
    order by ended_at limit 1)`,

  "an order's amount due is not its charges minus its payments": updateRow(
    'orders',
    'due_tetri = due_tetri + 1',
  ),
  "an entry names another club, coach or kind than its order's": updateEntry(
    `order_kind = 'lesson'`,
    `order_kind = 'booking'`,
  ),
  'a payment has more returned than it brought': updateEntry(SUBTRACT_LARGE_AMOUNT, DESK_RETURN),
  'money returns by another method, receiver or payer than it came by': updateEntry(
    `method = 'cash'`,
    `kind = 'return' and method = 'terminal'`,
  ),
  'a reversal is not the opposite of its transfer': updateEntry(
    'amount_tetri = amount_tetri * 2',
    `kind = 'reversal'`,
  ),
  'a payment in person exceeds the amount due, or a return the overpayment': updateEntry(
    SUBTRACT_LARGE_AMOUNT,
    DESK_RETURN,
  ),
  "a payment covers the coach's charge before the club's": `update charges set ${ADD_ONE_TETRI} where kind = 'court'`,
  'a card payment that was no longer due is not refunded in full at once': `update refunds set created_at = created_at + '1 hour'`,
  "a settlement changes the amount of a payee's money": deleteRow(
    'ledger_entries',
    `kind = 'settlement'`,
  ),
  'GET /orders/:orderId differs from the tables': updateRow('charges', ADD_ONE_TETRI),
  'the entries differ from the acknowledged payments, returns, payouts and settlements':
    updateEntry(ADD_ONE_TETRI, DESK_PAYMENT),
  "a coach's cash was recorded or reversed without a request": updateEntry(
    `received_by = 'coach'`,
    `${DESK_PAYMENT} and order_kind = 'booking'`,
  ),
  'a booking without a typed price does not cost its list price less its discount': `update charges set ${ADD_ONE_TETRI} where kind = 'court'`,
  "the balance between a club and a coach is not what they hold of each other's money": deleteRow(
    'ledger_entries',
    `payee = 'club' and received_by = 'coach'`,
  ),

  'the price is not reversed exactly when an order is cancelled or missed': deleteRow(
    'charges',
    `kind = 'reversal' and amount_tetri <> 0`,
  ),
  "an order's fee differs from the cancellation rules": updateRow(
    'charges',
    ADD_ONE_TETRI,
    `kind = 'cancellation_fee'`,
  ),

  "a record's credit is not the sum of its entries": updateRow(
    'customers',
    'credit_tetri = credit_tetri + 1',
  ),
  "a record's credit has been below zero": `delete from credit_entries where kind in ('purchase', 'bonus', 'correction')`,
  'a payment from credit or its return does not move that much credit': updateRow(
    'credit_entries',
    ADD_ONE_TETRI,
    `kind = 'return'`,
  ),
  'credit returns to another record than the one that paid': updateRow(
    'credit_entries',
    'customer_id = (select id from customers where id <> customer_id limit 1)',
    `kind = 'return'`,
  ),
  'a purchase leaves other credit than was paid for': deleteRow(
    'credit_entries',
    `kind = 'cancelled_purchase'`,
  ),
  'a booking from credit did not begin with the payment of its price': `update orders set payment_method = 'credit' where kind = 'booking'`,
  'a sale has an amount due': updateRow('orders', 'due_tetri = 1', `kind = 'sale'`),

  "a closed shift's expected cash differs from its entries": updateRow(
    'shifts',
    'expected_cash_tetri = expected_cash_tetri + 1',
  ),
  'a desk entry between two closings is not in exactly one shift': `
    alter table shifts drop constraint shifts_are_consecutive;
    update shifts set after_entry_id = 0, last_entry_id = (select max(id) from ledger_entries)`,

  'a player has paid more than their share': `update ledger_entries set amount_tetri = amount_tetri * 5 where share_id is not null`,
  'a share was taken for what the booker had paid at the desk': `update charges set amount_tetri = 1 where kind = 'court'`,
  "a share's status disagrees with its seat": updateRow(
    'shares',
    `status = 'active', user_id = null, occupant_id = gen_random_uuid(), retained_at = null`,
  ),
  'a released share keeps card money or credit': `
    update shares set status = 'released', retained_at = null;
    delete from ledger_entries where share_id is not null and kind = 'return'`,
  "a share's stored excess is not what it holds beyond its part":
    'update shares set excess_tetri = excess_tetri + 1',
  'a booking that only its booker moved has another deadline than the club gives, or has left its match behind': `
    delete from writes where name = 'bookingMoved';
    update orders set free_cancellation_until = starts_at`,

  'a payment has several refunds in progress':
    'update refunds set is_submitted = true, completed_at = null',
  "the refunds differ from the ledger's returns to cards": updateRow('refunds', ADD_ONE_TETRI),
  'a card hold became an order without a payment': `update orders set submitted_at = created_at`,
  "the card payments differ from the bank's captures": deleteRow('ledger_entries', CARD_PAYMENT),
  "the refunds differ from the bank's, in amount or order": updateRow(
    'refunds',
    ADD_ONE_TETRI,
    'closed_by is null',
  ),
  'the bank was asked for a refund during another, or for more than remained': updateRow(
    'bank_orders',
    'refused_refund_count = 1',
  ),
  'an overpayment by card or credit remains on an order that is cancelled or over': `delete from ledger_entries where refund_id is not null`,
  "the bank's captures minus refunds are not the payout balances plus payouts": updateRow(
    'refunds',
    'closed_by = null',
    'closed_by is not null',
  ),
  "a payee's payouts exceed their card payments": updateEntry(
    SUBTRACT_LARGE_AMOUNT,
    `kind = 'payout'`,
  ),
};

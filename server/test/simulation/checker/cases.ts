// Names what the stored rows prove to have happened. A 2xx response does not: it can be a no-op.
import { IS_DEBT_PAYMENT } from './debts.ts';

const CLUB_SETTING = `case when charges_late_cancellations then ', with chargesLateCancellations' end`;

const CASE_QUERIES = [
  `select orders.kind || case
      when series_id is not null then ' in a series'
      when clubs.kind = 'external' then ' at an external club'
      when booker_id is null then ' entered for a customer'
      else ' placed in the app' end
    from orders left join order_series using (id) join clubs on clubs.id = orders.club_id`,
  `select 'hold paid from credit' from orders join payments on order_id = orders.id
    where payment_method = 'credit' and payments.share_id is null`,
  `select 'hold switched to paying at the club' from orders
    where payment_method = 'cash' and submitted_at > created_at`,
  `select concat(kind, ' cancelled ',
      case when cancelled_at <= free_cancellation_until then 'early' else 'late' end, ' by the ',
      case when cancellation_reason <> 'player' then cancellation_reason
        when cancelled_by = coach_id then 'coach on request'
        when cancelled_by in (select user_id from club_staff) then 'club on request'
        else 'customer' end, ${CLUB_SETTING})
    from orders where cancellation_reason in ('player', 'club', 'coach') and submitted_at is not null`,
  `select format('enrollment %s by the %s', case when class_orders.cancelled_at = orders.cancelled_at
      then 'cancelled with its class' else 'ended' end, orders.cancellation_reason)
    from enrollments join orders using (id) join orders as class_orders on class_orders.id = class_id
    where orders.cancellation_reason in ('player', 'coach', 'club') and orders.submitted_at is not null`,
  `select 'class filled' from enrollments group by class_id having count(seat_index) = min(seat_count)`,
  `select 'class below its minimum' from orders where kind = 'class' and cancellation_reason = 'below_minimum'`,
  `select 'lesson declined' from orders where cancellation_reason = 'declined'`,
  `select kind || ' series cancelled' from orders join order_series using (id)
    where series_id is not null group by series_id, kind having bool_and(status = 'cancelled')`,
  `select 'enrollment in a later week' from enrollments join classes on classes.id = class_id
    where class_id <> series_id`,
  `select 'class moved with a student' from changes join enrollments on enrollments.id = subject_id
    where change = 'moved'`,
  `select 'later class moved' from changes join classes on classes.id = subject_id
    where change = 'moved' and subject_id <> series_id group by subject_id, transaction_id`,
  `select 'grid with reserved time compared' from grid_reads where reserved_start_count > 0`,
  `select concat(name, ' lost to ', cause, case when key like '% ' || actor_id then ', by its own player' end)
    from removals where cause is not null`,
  `select 'later week ' || action from order_events join bookings on bookings.id = order_id
    where order_id <> series_id`,
  `select 'later week paid' from ledger_entries join bookings on bookings.id = order_id
    where order_id <> series_id and kind = 'payment'`,
  `select 'court blocked' from reservations join court_blocks on court_blocks.id = owner_id
    where court_id = any(court_ids)`,
  `select format('%s %s by a block', kind, outcome) from revoked_reservations`,
  `select concat(kind, ' missed', ${CLUB_SETTING}) from orders where is_no_show`,
  `select concat(kind, ' for the ', payee,
      case when (amount_tetri < 0) <> (kind in ('shortening', 'waiver')) then ', taken off' end)
    from charges where kind not in ('court', 'coaching', 'reversal') and amount_tetri <> 0`,

  `select 'card payment ' || case
      when payments.share_id is not null then 'of a share'
      when transfers.due_tetri < 0 then 'that was no longer due'
      when payments.created_at > submitted_at then 'after booking'
      when payment_method = 'card' and paid_at = submitted_at and exists (
        select from payments as declined where order_id = orders.id and status = 'failed'
          and provider_payment_id is not null and sequence_number < payments.sequence_number)
        then 'after a decline'
      else 'at booking' end
    from transfers join payments on payments.id = transfer_id
      join orders on orders.id = payments.order_id`,
  `select format('%s payment for a %s', case method when 'card' then 'card' else 'desk' end, orders.kind)
    from transfers join orders on orders.id = order_id
    where transfers.kind = 'payment' and received_by <> 'coach'`,
  `select format('%s payment to the %s, in %s', method, received_by,
      case due_tetri when 0 then 'full' else 'part' end)
    from transfers where kind = 'payment' and method <> 'card'`,
  `select method || ' return by the ' || received_by from transfers where kind = 'return'`,
  `select kind || ' reversed by the ' || received_by from transfers
    where transfer_id in (select reversed_transfer_id from ledger_entries)`,
  `select format('%s of a share %s', kind, case when method in ('card', 'credit') then 'by ' || method else 'in person' end)
    from transfers where share_id is not null`,
  `select 'share ' || case when is_paid_directly then 'paid directly' else status end from shares`,
  `select 'share of a guest' from shares where user_id is null`,
  `select case when id in (select booking_id from matches) then 'match' else 'booking' end || ' moved by its booker'
    from bookings where move_count > 0`,
  `select 'card payment with several refunds' from refunds group by payment_id having count(*) > 1`,
  `select 'refund closed by an administrator' from refunds where closed_by is not null`,
  `select 'credit entry of kind ' || kind from credit_entries`,
  `select 'payout to a ' || payee from ledger_entries where kind = 'payout'`,
  `select 'settlement paid by a ' || received_by from ledger_entries where kind = 'settlement'
    group by transfer_id, received_by having sum(amount_tetri) < 0`,

  `select 'singles match filled' from matches where seat_count = 2 and status in ('full', 'scored')`,
  `select 'match rated' from rating_history where reason = 'match' group by match_id`,
  `select 'private match joined' from matches join match_seats on match_id = id
    where visibility = 'private' and user_id <> organiser_id`,
  `select 'invitee seated' from sent_messages join match_seats using (user_id)
    where type = 'matches.invited' and path = '/matches/' || match_id`,

  `select 'customer linked without an order in the app' from customers where user_id is not null
    and not exists (select from orders where customer_id = customers.id and booker_id is not null)`,
  `select 'customer unlinked by a new number' from customers where user_id is null and phone is not null
    and exists (select from orders where customer_id = customers.id and booker_id is not null)`,
  `select 'wrong number reported' from sent_messages where type = 'clubs.wrongNumber' group by path`,
  `select 'later shift closed with cash' from shifts
    where shift_number > 1 and expected_cash_tetri <> opening_cash_tetri`,
  `select 'customer banned' from club_bans`,
  `select 'debt paid' from ledger_entries where ${IS_DEBT_PAYMENT}`,
  `select 'discount applied ' || case when booker_id is null then 'at the desk' else 'in the app' end
    from orders join order_discounts on order_id = id where kind = 'booking' and discount_percent > 0`,
  `select format('%s %s by someone else', kind, change) from changes where actor_id <> user_id`,
  `select 'customer trusted' from customers where is_trusted`,
];

/** Returns the number of stored instances of each case. An operation's `cases` uses these names. */
export async function countCases(client) {
  const { rows } = await client.query(`
    with transfers as materialized (select * from order_transfers)
    select name, count(*) from (${CASE_QUERIES.join(' union all ')}) as cases (name) group by name`);
  return Object.fromEntries(rows.map(({ name, count }) => [name, Number(count)]));
}

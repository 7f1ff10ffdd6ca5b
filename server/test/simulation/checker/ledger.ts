// An order's charges, payments, returns and amount due agree with each other and with the API.
import { IS_DEBT_PAYMENT } from './debts.ts';

export const LEDGER_STATE_CHECKS = {
  "an order's amount due is not its charges minus its payments": `
    select id, due_tetri from orders
    except select order_id, sum(charged_tetri - paid_tetri) from order_lines group by order_id`,
  "an entry names another club, coach or kind than its order's": `
    select order_id, club_id, coach_id, order_kind from ledger_entries where order_id is not null
    except select id, club_id, coach_id, kind from orders`,
  'a payment has more returned than it brought': `
    select * from (
      select payment_id, payee, sum(amount_tetri) over history as remaining_tetri
      from ledger_entries where order_id is not null
      window history as (partition by payment_id, payee order by id)) as remainders
    where remaining_tetri < 0`,
  'money returns by another method, receiver or payer than it came by': `
    select payment_id, order_id, method, received_by, payer_id from ledger_entries
      where kind in ('return', 'reversal')
    except select transfer_id, order_id, method, received_by, payer_id from ledger_entries
      where kind = 'payment'`,
  'a reversal is not the opposite of its transfer': `
    select coalesce(reversed_transfer_id, transfer_id) as id, payment_id, payee from ledger_entries
    group by 1, 2, 3 having bool_or(kind = 'reversal') and sum(amount_tetri) <> 0`,
  'a payment in person exceeds the amount due, or a return the overpayment': `
    select * from order_transfers
    where method <> 'card' and share_id is null
      and (kind = 'payment' and due_tetri < 0 or kind = 'return' and due_tetri > 0)`,
  "a payment covers the coach's charge before the club's": `
    select * from order_transfers where kind = 'payment' and has_coach_part and club_due_tetri > 0`,
  'a card payment that was no longer due is not refunded in full at once': `
    select transfer_id, amount_tetri from order_transfers
      where kind = 'payment' and method = 'card' and share_id is null and due_tetri < 0
    except select payment_id, refunds.amount_tetri from refunds
      join payments on payments.id = payment_id and paid_at = refunds.created_at`,
  "a settlement changes the amount of a payee's money": `
    select transfer_id, payee from ledger_entries where kind = 'settlement'
    group by transfer_id, payee having sum(amount_tetri) <> 0`,
};

export const LEDGER_HISTORY_CHECKS = {
  'GET /orders/:orderId differs from the tables': `
    with refund_totals as (
      select order_id, sum(refunds.amount_tetri) as refund_tetri
      from refunds join payments on payments.id = payment_id group by order_id
    ), expected as (
      select order_id, jsonb_build_object(
        'priceTetri', sum(price_tetri), 'feeTetri', sum(fee_tetri), 'totalTetri', sum(total_tetri),
        'paidTetri', sum(paid_tetri), 'dueTetri', sum(total_tetri - paid_tetri),
        'charges', sum(total_tetri), 'transfers', sum(paid_tetri),
        'pendingReturns', sum(greatest(0, paid_tetri - total_tetri, share_excess_tetri)),
        'refunds', coalesce(min(refund_tetri), 0)
      ) as expected_amounts
      from payee_balances left join share_totals using (order_id) left join refund_totals using (order_id)
      group by order_id
    ), actual as (
      -- Each list is replaced by the sum of its amounts.
      select (body ->> 'id')::uuid as order_id, body || (
        select jsonb_object_agg(name, (
          select coalesce(sum((line ->> 'amountTetri')::bigint), 0)
          from jsonb_array_elements(body -> name) as line))
        from unnest(array['charges', 'transfers', 'pendingReturns', 'refunds']) as name
      ) as actual_amounts
      from order_responses)
    select * from expected full join actual using (order_id)
    where (actual_amounts @> expected_amounts) is not true`,
  // Only a coach whose account was deleted before their retry cannot learn the outcome.
  'the entries differ from the acknowledged payments, returns, payouts and settlements': `
    with stored as (
      select concat_ws(' ',
        case kind when 'payout' then payee_id::text when 'settlement' then club_id || ' ' || coach_id
          else coalesce(case when ${IS_DEBT_PAYMENT} then club_id end,
            (select series_id from bookings where bookings.id = order_id), order_id)::text end,
        kind, received_by, method) as key, sum(amount_tetri) as stored_tetri
      from ledger_entries
      where kind = 'payout' or kind = 'return' and method not in ('card', 'credit')
        -- A booking from credit makes its first payment itself.
        or kind in ('payment', 'settlement') and received_by = 'club'
          and (method = 'credit' and request_route like '%/bookings') is not true
      group by 1
    ), sent as (
      select key, sum(value::bigint) filter (where is_acknowledged) as acknowledged_tetri,
        sum(value::bigint) filter (where is_acknowledged or deleted_at is not null) as possible_tetri
      from writes join users on users.id = actor_id where name = 'transfer' group by key)
    select * from stored full join sent using (key)
    where coalesce(stored_tetri, 0)
      not between symmetric coalesce(acknowledged_tetri, 0) and coalesce(possible_tetri, 0)`,
  // The route sets a state and has no amount, so each attempt can add one payment.
  "a coach's cash was recorded or reversed without a request": `
    with stored as (
      select order_id::text as key, (kind = 'payment')::text as value,
        case kind when 'payment' then count(distinct transfer_id) else 1 end as required_count
      from ledger_entries where received_by = 'coach' and kind in ('payment', 'reversal')
      group by order_id, kind
    ), sent as (
      select key, value, sum(attempt_count) as attempt_count from writes
      where name = 'coachCash' group by key, value)
    select * from stored left join sent using (key, value)
    where required_count > coalesce(attempt_count, 0)`,
  'a booking without a typed price does not cost its list price less its discount': `
    select order_id, price_tetri, starts_at, ends_at
    from orders join bookings using (id) join price_layers using (court_id)
      join payee_balances on order_id = orders.id join order_discounts using (order_id)
    where price_tetri <> (weekly_segments #>> '{0, 0, hourlyRateTetri}')::integer
        * extract(epoch from ends_at - starts_at) * (100 - discount_percent) / 100 / 3600
      and not exists (
        select from writes where name = 'typedPrice' and key = coalesce(series_id, orders.id)::text)`,
  "the balance between a club and a coach is not what they hold of each other's money": `
    with expected as (
      select club_id, coach_id,
        sum(case received_by when 'club' then amount_tetri else -amount_tetri end) as expected_tetri
      from ledger_entries where (payee, received_by) in (('club', 'coach'), ('coach', 'club'))
      group by club_id, coach_id
    ), actual as (
      select (body #>> '{club, id}')::uuid as club_id, (body #>> '{coach, id}')::uuid as coach_id,
        (body ->> 'balanceTetri')::bigint as actual_tetri
      from coach_balance_responses)
    select * from expected full join actual using (club_id, coach_id)
    where expected_tetri is distinct from actual_tetri`,
};

// The ledger's card money equals the bank's, and none of it stays without a charge.

/** A payer's overpayment returns newest payment first, so each one's part is what newer payments leave. */
export const SELECT_AUTOMATIC_RETURNS = `
  with remainders as (
    select order_id, payee, share_id, payment_id, method, sum(amount_tetri) as remaining_tetri,
      sum(sum(amount_tetri)) over (partition by order_id, payee, share_id order by min(id) desc)
        - sum(amount_tetri) as newer_tetri
    from ledger_entries where order_id is not null group by order_id, payee, share_id, payment_id, method)
  select remainders.*, total_tetri
  from remainders join payee_balances using (order_id, payee) left join share_totals using (order_id)
    left join share_balances using (order_id, share_id) join orders on orders.id = order_id
  where method in ('card', 'credit') and remaining_tetri > 0
    and newer_tetri < coalesce(share_balances.paid_tetri - kept_tetri,
      payee_balances.paid_tetri - total_tetri - coalesce(share_excess_tetri, 0))
    and (orders.status = 'cancelled' or ends_at <= current_setting('simulation.now')::timestamptz)`;

export const PAYMENT_STATE_CHECKS = {
  'a payment has several refunds in progress': `
    select payment_id from refunds where is_submitted and completed_at is null
    group by payment_id having count(*) > 1`,
  "the refunds differ from the ledger's returns to cards": `
    with returns as (
      select refund_id as id, payment_id, -sum(amount_tetri) as returned_tetri from ledger_entries
      where kind = 'return' and method = 'card' group by refund_id, payment_id)
    select id, amount_tetri, returned_tetri from refunds full join returns using (id, payment_id)
    where amount_tetri is distinct from returned_tetri`,
  'a card hold became an order without a payment': `
    select id from orders where payment_method = 'card' and submitted_at is not null
    except select order_id from ledger_entries where kind = 'payment' and method = 'card'`,
};

export const PAYMENT_HISTORY_CHECKS = {
  "the card payments differ from the bank's captures": `
    with entered as (
      select payment_id, order_id, payer_id, sum(amount_tetri) as entered_tetri from ledger_entries
      where kind = 'payment' and method = 'card' group by payment_id, order_id, payer_id
    ), captured as (
      select payment_id, order_id, payer_id, captured_tetri
      from bank_orders left join payments on payments.id = payment_id and status = 'paid'
      where captured_tetri > 0)
    select * from entered full join captured using (payment_id, order_id, payer_id)
    where entered_tetri is distinct from captured_tetri`,
  "the refunds differ from the bank's, in amount or order": `
    with stored as (
      select payment_id, jsonb_agg(amount_tetri order by sequence_number) as stored_amounts
      from refunds where closed_by is null group by payment_id)
    select payment_id, stored_amounts, refunds from stored full join bank_orders using (payment_id)
    where coalesce(stored_amounts, '[]') is distinct from
      jsonb_path_query_array(refunds, '$[*] ? (@.status != "rejected").amountTetri')`,
  'the bank was asked for a refund during another, or for more than remained': `
    select * from bank_orders where refused_refund_count > 0`,
  'an overpayment by card or credit remains on an order that is cancelled or over':
    SELECT_AUTOMATIC_RETURNS,
  "the bank's captures minus refunds are not the payout balances plus payouts": `
    select * from (select
      (select sum(captured_tetri - refunded_tetri) from bank_orders) as bank_tetri,
      (select sum((body ->> 'balanceTetri')::bigint) from payout_balance_responses) as balance_tetri,
      (select coalesce(-sum(amount_tetri), 0) from ledger_entries where kind = 'payout') as paid_out_tetri,
      (select coalesce(sum(amount_tetri), 0) from refunds where closed_by is not null) as closed_tetri
    ) as totals
    where bank_tetri is distinct from balance_tetri + paid_out_tetri + closed_tetri`,
  // A refund can commit during a payout, so only the payments bound it.
  "a payee's payouts exceed their card payments": `
    select * from (
      select id, kind, sum(amount_tetri) over (partition by payee_id order by id) as remaining_tetri
      from ledger_entries where received_by = 'operator' and kind <> 'return') as remainders
    where remaining_tetri < 0`,
};

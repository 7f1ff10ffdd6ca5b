// A cancelled or missed order costs its fee instead of its price, and any other order has no fee.
import { FEE_KINDS } from './ledgerViews.ts';

/**
 * Selects the least that the customer has paid each payee since the order's fee was last assessed, because reversing
 * a payment also lowers a fee that only kept it, and whether the payee has waived the fee.
 */
const FEE_HISTORIES = `
  with assessments as (
    select order_id, max(line_index) as assessment_index from charges
    where kind = 'reversal' or kind in ${FEE_KINDS} and amount_tetri > 0 group by order_id
  ), lines as (
    select *, line_index > assessment_index as is_later,
      sum(paid_tetri) over (partition by order_id, payee order by line_index) as running_tetri
    from order_lines join assessments using (order_id) where share_id is null)
  select order_id, payee, sum(charged_tetri) filter (where charge_kind = 'waiver') < 0 as is_waived,
    least(sum(paid_tetri) filter (where not is_later), min(running_tetri) filter (where is_later))
      as kept_tetri
  from lines group by order_id, payee`;

/** A request is free to cancel. If its acceptance has an unknown outcome, either fee is valid. */
const IS_UNACCEPTED_LESSON = `(orders.kind = 'lesson' and booker_id is not null and not is_auto_accepting
  and (is_accepted is null or not is_accepted and fee_tetri = 0))`;

export const FEE_CHECKS = {
  'the price is not reversed exactly when an order is cancelled or missed': `
    select order_id, payee, status, is_no_show, price_tetri, reversed_tetri
    from payee_balances join orders on orders.id = order_id
    where reversed_tetri <> case when status = 'cancelled' or is_no_show then -price_tetri - product_tetri else 0 end`,
  "an order's fee differs from the cancellation rules": `
    with acceptances as (
      select key, bool_or(is_acknowledged) as is_accepted from writes
      where name = 'lessonAccepted' group by key
    ), fees as (
      select order_id, payee, cancellation_reason, is_no_show, fee_tetri,
        case
          when orders.status <> 'cancelled' and not is_no_show or is_waived then 0
          when cancellation_reason <> 'player' or submitted_at is null then 0
          when cancelled_at <= free_cancellation_until or ${IS_UNACCEPTED_LESSON} then 0
          when orders.kind in ('booking', 'class') and clubs.charges_late_cancellations then price_tetri
          else least(price_tetri, kept_tetri + coalesce(share_kept_tetri, 0))
        end as expected_tetri
      from payee_balances left join (${FEE_HISTORIES}) as histories using (order_id, payee)
        left join share_totals using (order_id)
        join orders on orders.id = order_id
        join clubs on clubs.id = orders.club_id
        left join coaches on coaches.user_id = coach_id
        left join acceptances on key = order_id::text)
    select * from fees where fee_tetri <> expected_tetri`,
};

// Every captured payment ends as a booking, a lesson, a kept late-cancellation fee or one refund.

/** One row per order that the bank captured. `outcome` is null unless it is one of the four. */
export const CREATE_PAYMENT_OUTCOMES = `
  create temporary table payment_outcomes as
  with lesson_cancellations as (
    select key::uuid as id, min(ended_at) as acknowledged_at
    from writes where name = 'lessonCancelled' and is_acknowledged group by key
  ), subjects as (
    select id, status, cancellation_reason, cancelled_at, free_cancellation_until from bookings
    union all
    -- A lesson stores no cancellation time, so this takes the latest time that it can have had.
    select lessons.id, status, cancellation_reason,
      case when submitted_at is not null then coalesce(acknowledged_at, deleted_at) end,
      free_cancellation_until
    from lessons left join lesson_cancellations using (id) join users on users.id = user_id)
  select bank_orders.payment_id, captured_tetri, refunded_tetri, purpose,
    payments.status as payment_status, subjects.status, cancellation_reason,
    case
      when payments.status <> 'paid' or amount_tetri <> captured_tetri then null
      when subjects.status = 'confirmed' and bank_orders.refunds = '[]' then purpose
      when cancellation_reason = 'player' and bank_orders.refunds = '[]'
        and cancelled_at > free_cancellation_until then 'kept fee'
      when subjects.status = 'cancelled' and refunded_tetri = captured_tetri
        and jsonb_array_length(
          jsonb_path_query_array(bank_orders.refunds, '$[*] ? (@.status != "rejected")')) = 1
        then 'refund'
    end as outcome
  from bank_orders
    left join payments on payments.id = payment_id
    left join subjects on subjects.id = subject_id
  where captured_tetri > 0`;

export const PAYMENT_CHECKS = {
  'a captured payment is not a booking, a lesson, a kept fee or one refund': `
    select * from payment_outcomes where outcome is null`,
  'a card booking or lesson is confirmed without a captured payment': `
    select id from bookings where payment_method = 'card' and status = 'confirmed'
    union select id from lessons where payment_method = 'card' and status = 'confirmed'
    except select subject_id from payments join payment_outcomes on payment_id = id`,
  "the stored refunds differ from the bank's": `
    select payment_id, refunded_tetri, completed_at
    from refunds full join payment_outcomes using (payment_id)
    where (completed_at is not null) is distinct from (refunded_tetri > 0)`,
};

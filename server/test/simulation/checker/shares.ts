// Nobody pays a share twice, a share follows its seat, and a match follows its booker's move.

/** The payments of shares that were not refunded at once, each with the sums right after it. */
const KEPT_PAYMENTS = `
  select * from (
    select lines.order_id, line_index, lines.share_id, kind, payment_id, amount_tetri,
      sum(paid_tetri) over (partition by lines.order_id, lines.share_id order by line_index) as share_paid_tetri,
      sum(charged_tetri) over history as total_tetri,
      sum(charged_tetri) filter (where charge_kind not in ('product', 'write_off')) over history as price_tetri,
      coalesce(sum(paid_tetri) filter (where lines.share_id is null and method not in ('card', 'credit'))
        over history, 0) as booker_desk_tetri
    from order_lines as lines left join ledger_entries using (line_index)
    window history as (partition by lines.order_id order by line_index)) as running_sums
  where share_id is not null and kind = 'payment' and (payment_id, amount_tetri) not in (
    select payment_id, refunds.amount_tetri from refunds
      join payments on payments.id = payment_id and paid_at = refunds.created_at)`;

export const SHARE_STATE_CHECKS = {
  'a player has paid more than their share': `
    select * from (${KEPT_PAYMENTS}) as kept
      join (select booking_id, min(seat_count) as seat_count from matches group by 1) as seatings
      on booking_id = order_id
    where share_paid_tetri > price_tetri / seat_count`,
  'a share was taken for what the booker had paid at the desk': `
    select * from (${KEPT_PAYMENTS}) as kept where amount_tetri + booker_desk_tetri > total_tetri`,
  "a share's status disagrees with its seat": `
    select shares.id, shares.status from shares
      join matches on matches.id = match_id join orders on orders.id = order_id
      left join match_seats as seats
        on (seats.match_id, coalesce(seats.user_id, guest_id)) = (matches.id, occupant_id)
    where case
      when orders.status = 'cancelled' or matches.cancellation_reason not in ('not_filled', 'result_voided')
        then shares.status <> 'released'
      else (shares.status = 'active') <> (seats.match_id is not null) end`,
  'a released share keeps card money or credit': `
    select share_id from ledger_entries join shares on shares.id = share_id
    where status = 'released' and method in ('card', 'credit') group by share_id having sum(amount_tetri) <> 0`,
  "a share's stored excess is not what it holds beyond its part": `
    select * from share_balances where excess_tetri <> paid_tetri - kept_tetri`,
};

export const MOVE_CHECKS = {
  'a booking that only its booker moved has another deadline than the club gives, or has left its match behind': `
    select orders.id from orders join bookings using (id) join clubs on clubs.id = orders.club_id
      left join matches on booking_id = orders.id and matches.status <> 'cancelled'
    where move_count > 0 and orders.id::text not in (select key from writes where name = 'bookingMoved')
      and (free_cancellation_until <> orders.starts_at - make_interval(hours => free_cancellation_hours)
        or matches.starts_at <> orders.starts_at)`,
};

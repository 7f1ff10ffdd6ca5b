// The checker's own arithmetic on charges and entries.

export const FEE_KINDS = `('cancellation_fee', 'no_show_fee', 'waiver')`;

/**
 * The simulated clock is constant between its steps, so `occurred_at` does not order an order's
 * charges and entries. `line_index` does, since they are inserted under the order's lock.
 */
export const CREATE_LEDGER_VIEWS = `
  create sequence line_indexes;
  alter table charges add column line_index bigint default nextval('line_indexes');
  alter table ledger_entries add column line_index bigint default nextval('line_indexes');

  create view order_series as
  select id, series_id from bookings union all select id, series_id from lessons
  union all select id, series_id from classes;

  create view order_lines as
  select order_id, payee, line_index, kind as charge_kind, amount_tetri as charged_tetri, 0 as paid_tetri,
      null::uuid as share_id
    from charges
  union all select order_id, payee, line_index, 'entry', 0, amount_tetri, share_id
    from ledger_entries where order_id is not null
  -- A class at an external club is the only order without a charge.
  union all select orders.id, 'coach', 0, 'coaching', 0, 0, null
    from orders join clubs on clubs.id = club_id where orders.kind = 'class' and clubs.kind = 'external';

  create view payee_balances as
  select order_id, payee, sum(charged_tetri) as total_tetri, sum(paid_tetri) as paid_tetri,
    coalesce(sum(charged_tetri) filter (where charge_kind = 'reversal'), 0) as reversed_tetri,
    coalesce(sum(charged_tetri) filter (where charge_kind = 'product'), 0) as product_tetri,
    coalesce(sum(charged_tetri) filter (where charge_kind in ${FEE_KINDS}), 0) as fee_tetri,
    coalesce(sum(charged_tetri) filter (
      where charge_kind not in ('reversal', 'product', 'write_off') and charge_kind not in ${FEE_KINDS}), 0) as price_tetri
  from order_lines group by order_id, payee;

  create view share_balances as
  select id as share_id, shares.order_id, status, excess_tetri, paid.paid_tetri,
    case status when 'released' then 0 else least(paid.paid_tetri, floor(price_tetri / seat_count)) end as kept_tetri
  from shares join payee_balances using (order_id)
    join (select share_id, sum(paid_tetri) as paid_tetri from order_lines group by 1) as paid on share_id = id;

  create view share_totals as
  select order_id, sum(kept_tetri) as share_kept_tetri, sum(paid_tetri - kept_tetri) as share_excess_tetri
  from share_balances group by order_id;

  -- One row per movement of money, with the amounts that were due right after it.
  create view order_transfers as
  select order_id, transfer_id, reversed_transfer_id, kind, method, received_by, share_id,
    sum(amount_tetri) as amount_tetri, bool_or(payee = 'coach') as has_coach_part,
    max(line_index) as line_index,
    (array_agg(due_tetri order by line_index desc))[1] as due_tetri,
    (array_agg(club_due_tetri order by line_index desc))[1] as club_due_tetri
  from ledger_entries join (
    select line_index, sum(charged_tetri - paid_tetri) over history as due_tetri,
      sum(charged_tetri - paid_tetri) filter (where payee = 'club') over history as club_due_tetri
    from order_lines window history as (partition by order_id order by line_index)
  ) as running_balances using (line_index)
  group by order_id, transfer_id, reversed_transfer_id, kind, method, received_by, share_id`;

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

  create view order_lines as
  select order_id, payee, line_index, kind as charge_kind, amount_tetri as charged_tetri, 0 as paid_tetri
    from charges
  union all select order_id, payee, line_index, 'entry', 0, amount_tetri
    from ledger_entries where order_id is not null;

  create view payee_balances as
  select order_id, payee, sum(charged_tetri) as total_tetri, sum(paid_tetri) as paid_tetri,
    coalesce(sum(charged_tetri) filter (where charge_kind = 'reversal'), 0) as reversed_tetri,
    coalesce(sum(charged_tetri) filter (where charge_kind = 'product'), 0) as product_tetri,
    coalesce(sum(charged_tetri) filter (where charge_kind in ${FEE_KINDS}), 0) as fee_tetri,
    coalesce(sum(charged_tetri) filter (
      where charge_kind not in ('reversal', 'product') and charge_kind not in ${FEE_KINDS}), 0) as price_tetri
  from order_lines group by order_id, payee;

  -- One row per movement of money, with the amounts that were due right after it.
  create view order_transfers as
  select order_id, transfer_id, reversed_transfer_id, kind, method, received_by,
    sum(amount_tetri) as amount_tetri, bool_or(payee = 'coach') as has_coach_part,
    max(line_index) as line_index,
    (array_agg(due_tetri order by line_index desc))[1] as due_tetri,
    (array_agg(club_due_tetri order by line_index desc))[1] as club_due_tetri
  from ledger_entries join (
    select line_index, sum(charged_tetri - paid_tetri) over history as due_tetri,
      sum(charged_tetri - paid_tetri) filter (where payee = 'club') over history as club_due_tetri
    from order_lines window history as (partition by order_id order by line_index)
  ) as running_balances using (line_index)
  group by order_id, transfer_id, reversed_transfer_id, kind, method, received_by`;

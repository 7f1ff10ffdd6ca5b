// A debt is paid in full or written off, and a write-off never creates money to return.

export const IS_DEBT_PAYMENT = `request_route like '%/debt-payments'`;

export const DEBT_CHECKS = {
  'a debt payment does not settle its order': `
    select * from order_transfers
    where due_tetri <> 0 and transfer_id in (select transfer_id from ledger_entries where ${IS_DEBT_PAYMENT})`,
  'a write-off is negative, or exceeds what is unpaid': `
    select order_id, written_off_tetri, total_tetri, paid_tetri
    from payee_balances join (
        select order_id, payee, -sum(amount_tetri) as written_off_tetri from charges
        where kind = 'write_off' group by order_id, payee) as write_offs using (order_id, payee)
      left join share_totals using (order_id)
    where written_off_tetri < 0
      or written_off_tetri > 0 and paid_tetri - coalesce(share_excess_tetri, 0) > total_tetri`,
};

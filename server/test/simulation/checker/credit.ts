// Credit is paid for before it is spent, is spent at most once, and returns to the record that paid.

export const CREDIT_CHECKS = {
  "a record's credit is not the sum of its entries": `
    select customers.id, credit_tetri from customers left join credit_entries on customer_id = customers.id
    group by customers.id having credit_tetri <> coalesce(sum(amount_tetri), 0)`,
  "a record's credit has been below zero": `
    select * from (
      select customer_id, sum(amount_tetri) over history as balance_tetri from credit_entries
      window history as (partition by customer_id order by sequence_number)) as balances
    where balance_tetri < 0`,
  'a payment from credit or its return does not move that much credit': `
    select entries.id, movements.id as movement_id
    from (select * from ledger_entries where method = 'credit') as entries
      full join (select * from credit_entries where kind in ('spending', 'return')) as movements
      on movements.id = credit_entry_id
    where (entries.amount_tetri, entries.order_id) is distinct from (-movements.amount_tetri, movements.order_id)`,
  'credit returns to another record than the one that paid': `
    select payment_id from ledger_entries join credit_entries on credit_entries.id = credit_entry_id
    group by payment_id having count(distinct customer_id) > 1`,
  'a purchase leaves other credit than was paid for': `
    select orders.id, status, paid_tetri
    from orders join payee_balances on order_id = orders.id left join credit_entries using (order_id)
    where orders.kind = 'credit_purchase' group by orders.id, paid_tetri
    having sum(amount_tetri) filter (where status = 'cancelled' or credit_entries.kind <> 'bonus')
      is distinct from case status when 'cancelled' then 0 else paid_tetri end`,
  'a booking from credit did not begin with the payment of its price': `
    select order_id, amount_tetri from charges join orders on orders.id = order_id
      where payment_method = 'credit' and charges.kind = 'court'
    except select order_id, -amount_tetri from credit_entries join orders on orders.id = order_id
      where occurred_at = submitted_at`,
  'a sale has an amount due': `
    select id, due_tetri from orders where kind in ('sale', 'credit_purchase') and due_tetri > 0`,
};

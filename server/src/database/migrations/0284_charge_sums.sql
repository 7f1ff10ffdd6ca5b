-- An order's charges are summed from the index, without a table page for each order.
alter table charges drop constraint charges_pkey,
  add primary key (order_id, id) include (kind, payee, amount_tetri);

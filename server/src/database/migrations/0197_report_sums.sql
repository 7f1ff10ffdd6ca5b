alter table charges
  add column club_id uuid,
  add column product_tetri bigint not null default 0,
  add column fee_tetri bigint not null default 0;

-- Every earlier fee was paid as a price, so the entries need no such update.
alter table charges disable trigger append_only;
update charges set club_id = orders.club_id, fee_tetri = amount_tetri from orders
where orders.id = order_id and payee = 'club' and charges.kind in ('cancellation_fee', 'no_show_fee', 'waiver');
alter table charges
  enable trigger append_only,
  add constraint charges_club_check check (club_id is not null or product_tetri = 0 and fee_tetri = 0);
create index charges_products_and_fees on charges (club_id, business_date)
  include (product_tetri, fee_tetri) where product_tetri <> 0 or fee_tetri <> 0;

alter table ledger_entries
  add column product_tetri bigint not null default 0,
  add column fee_tetri bigint not null default 0;
create trigger append_only_sources before update of product_tetri, fee_tetri on ledger_entries
  for each row execute function refuse_ledger_change();

drop index ledger_entries_revenue;
create index ledger_entries_revenue on ledger_entries (club_id, business_date)
  include (amount_tetri, product_tetri, fee_tetri, payee, method, order_kind)
  where received_by <> 'coach' and order_kind is not null;

-- A payee's rows sum to their payout balance.
create table payout_balances (payee_id uuid not null, amount_tetri bigint not null);
insert into payout_balances
  select payee_id, sum(amount_tetri) from ledger_entries where received_by = 'operator' group by 1;
create index on payout_balances (payee_id);

-- Merges only the rows that no other transaction has locked, so that no payment waits for another.
create function add_to_payout_balance() returns trigger language plpgsql as $$
begin
  with merged_rows as (
    delete from payout_balances where ctid = any(array(
      select ctid from payout_balances where payee_id = new.payee_id for update skip locked))
    returning amount_tetri)
  insert into payout_balances
    select new.payee_id, new.amount_tetri + coalesce(sum(amount_tetri), 0) from merged_rows;
  return null;
end $$;

create trigger add_to_payout_balance after insert on ledger_entries
  for each row when (new.received_by = 'operator') execute function add_to_payout_balance();

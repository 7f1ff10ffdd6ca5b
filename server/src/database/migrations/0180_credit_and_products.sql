create table products (
  id uuid primary key,
  club_id uuid not null references clubs,
  name text not null,
  price_tetri integer not null check (price_tetri > 0)
);
create unique index products_unique_name on products (club_id, lower(name));

create table credit_packages (
  id uuid primary key,
  club_id uuid not null references clubs,
  amount_tetri integer not null check (amount_tetri > 0),
  bonus_tetri integer not null check (bonus_tetri >= 0),
  constraint credit_packages_unique_amount unique (club_id, amount_tetri)
);

alter domain order_kind drop constraint order_kind_check;
alter domain order_kind add constraint order_kind_check
  check (value in ('booking', 'lesson', 'tournament', 'sale', 'credit_purchase'));

alter table orders
  drop constraint orders_check2,
  add constraint orders_span_check check (
    case when kind in ('sale', 'credit_purchase') then ends_at = starts_at else ends_at > starts_at end),
  drop constraint orders_payment_method_check,
  add constraint orders_payment_method_check
    check (payment_method in ('cash', 'card') or payment_method = 'credit' and kind = 'booking');
create index orders_sales on orders (club_id, starts_at) where kind in ('sale', 'credit_purchase');

-- `product_id` has no foreign key, because a charge outlasts its product.
alter table charges
  add column product_id uuid,
  add column product_name text,
  add column quantity integer,
  add constraint charges_product_check check (
    num_nonnulls(product_id, product_name, quantity) = case kind when 'product' then 3 else 0 end
    and quantity * amount_tetri > 0),
  drop constraint charges_kind_check,
  add constraint charges_kind_check check (kind in ('court', 'coaching', 'credit', 'extension',
    'shortening', 'adjustment', 'product', 'reversal', 'cancellation_fee', 'no_show_fee', 'waiver',
    'write_off'));

alter table customers
  add column credit_tetri bigint not null default 0 check (credit_tetri >= 0),
  add column credit_user_id uuid references users;
create index customers_with_credit on customers (owner_id) where credit_tetri > 0;
create index on customers (credit_user_id) where credit_user_id is not null;

create table credit_entries (
  id uuid primary key,
  sequence_number bigint generated always as identity,
  club_id uuid not null references clubs,
  customer_id uuid not null references customers,
  kind text not null,
  amount_tetri bigint not null,
  order_id uuid references orders,
  reason text,
  actor_id uuid references users,
  occurred_at timestamptz not null,
  business_date date not null,
  constraint credit_entries_kind_check check (
    kind in ('purchase', 'bonus', 'return', 'import', 'correction') and amount_tetri > 0
    or kind in ('spending', 'cancelled_purchase', 'correction') and amount_tetri < 0),
  constraint credit_entries_order_check check ((order_id is null) = (kind in ('correction', 'import')))
);
create index on credit_entries (customer_id, sequence_number);
create index on credit_entries (order_id) where order_id is not null;
create index on credit_entries (club_id, business_date) include (amount_tetri);
create unique index credit_entries_one_per_purchase on credit_entries (order_id, kind)
  where kind in ('purchase', 'bonus', 'cancelled_purchase');

-- A merge changes `customer_id`, and the deletion of an account erases `reason`.
create trigger append_only
  before delete or update of id, club_id, kind, amount_tetri, order_id, actor_id, occurred_at,
    business_date
  on credit_entries for each row execute function refuse_ledger_change();

alter table ledger_entries
  add column credit_entry_id uuid references credit_entries,
  drop constraint ledger_entries_method_check,
  add constraint ledger_entries_method_check
    check (method in ('card', 'credit', 'cash', 'terminal', 'transfer')),
  add constraint ledger_entries_credit_check check (case method
    when 'credit' then credit_entry_id is not null and payee = 'club' and received_by = 'club'
      and order_id is not null and order_kind <> 'credit_purchase'
    else credit_entry_id is null end);
create unique index on ledger_entries (credit_entry_id) where credit_entry_id is not null;

create or replace trigger append_only
  before delete or update of transfer_id, kind, order_id, order_kind, club_id, coach_id, payee,
    payer_id, received_by, method, amount_tetri, payment_id, refund_id, credit_entry_id,
    reversed_transfer_id, bank_reference, is_imported, actor_id, occurred_at, business_date
  on ledger_entries for each row execute function refuse_ledger_change();

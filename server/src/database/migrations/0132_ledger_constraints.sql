-- Drops what 0131 has copied, and completes the tables of 0130.

drop view club_card_shares;
drop function record_desk_revenue, record_event_revenue, record_card_revenue, record_card_refund cascade;
drop table revenue_entries, desk_payments, event_payments;

alter table customers
  add foreign key (club_id) references clubs,
  add foreign key (coach_id) references coaches,
  add foreign key (user_id) references users;
create unique index customers_unique_phone on customers (phone, owner_id) where phone is not null;
create unique index on customers (user_id, owner_id) where user_id is not null;

alter table club_bans drop column user_id, add primary key (club_id, phone_hash);

alter table orders
  add primary key (id),
  add foreign key (club_id) references clubs,
  add foreign key (customer_id) references customers,
  add foreign key (booker_id) references users,
  add foreign key (coach_id) references coaches,
  add foreign key (cancelled_by) references users,
  add foreign key (created_by) references users;
create index on orders (club_id, starts_at);
create index on orders (customer_id, ends_at);
create index on orders (booker_id, ends_at) where booker_id is not null;
create index on orders (coach_id, starts_at) where coach_id is not null;
create index on orders (hold_expires_at) where hold_expires_at is not null;
create index orders_due on orders
  (club_id, starts_at, (case status when 'cancelled' then '-infinity' when 'confirmed' then ends_at end))
  where due_tetri > 0;
create index orders_overpaid on orders (club_id, starts_at) where due_tetri < 0;
create unique index orders_one_hold_per_user on orders (booker_id) where status = 'held';

alter table charges
  add primary key (order_id, id),
  add foreign key (order_id) references orders,
  add foreign key (actor_id) references users;

alter table payments rename column subject_id to order_id;
alter table payments rename column user_id to payer_id;
alter table payments
  drop column purpose,
  drop constraint payments_subject_id_key,
  add column sequence_number bigint generated always as identity,
  add foreign key (order_id) references orders;
drop index payments_unpaid, payments_paid_at_idx, refunds_created_at_idx;
create index on payments (order_id, sequence_number);

-- A migrated refund has the id of its payment. An open one may already have reached the bank.
alter table refunds
  add column id uuid,
  add column amount_tetri integer check (amount_tetri > 0),
  add column sequence_number bigint generated always as identity,
  add column is_submitted boolean not null default false,
  add column closed_by uuid references users;
update refunds set id = payment_id, amount_tetri = payments.amount_tetri, is_submitted = true
from payments where payments.id = payment_id;
alter table refunds
  drop constraint refunds_pkey,
  add primary key (id),
  alter column id set default gen_random_uuid(),
  alter column amount_tetri set not null;
create index on refunds (payment_id, sequence_number);

alter table ledger_entries
  add foreign key (order_id) references orders,
  add foreign key (club_id) references clubs,
  add foreign key (coach_id) references coaches,
  add foreign key (payer_id) references users,
  add foreign key (refund_id) references refunds,
  add foreign key (actor_id) references users;
create unique index on ledger_entries (order_id, transfer_id, payment_id, payee)
  where order_id is not null;
create unique index on ledger_entries (reversed_transfer_id, payment_id, payee, received_by)
  nulls not distinct where reversed_transfer_id is not null;
create index on ledger_entries (transfer_id) where order_id is null;
create index ledger_entries_payouts on ledger_entries (payee_id) where kind = 'payout';
create index ledger_entries_revenue on ledger_entries (club_id, business_date)
  include (method, order_kind, amount_tetri)
  where payee = 'club' and received_by <> 'coach' and order_kind is not null;
create index ledger_entries_operator on ledger_entries (payee_id, business_date)
  include (kind, amount_tetri, occurred_at) where received_by = 'operator';
create index on ledger_entries (coach_id) where coach_id is not null;
create index ledger_entries_between_payees on ledger_entries (club_id, coach_id)
  where received_by <> 'operator' and received_by <> payee;

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only, received %', tg_table_name, tg_op;
end $$;

create trigger append_only before update or delete on charges
  for each row execute function refuse_ledger_change();
-- The deletion of an account erases `reason`, which is free text.
create trigger append_only
  before delete or update of transfer_id, kind, order_id, order_kind, club_id, coach_id, payee,
    payer_id, received_by, method, amount_tetri, payment_id, refund_id, reversed_transfer_id,
    bank_reference, is_imported, actor_id, occurred_at, business_date
  on ledger_entries for each row execute function refuse_ledger_change();

alter table reservations drop column debtor_id;

alter table bookings
  add foreign key (id) references orders,
  alter column id drop default,
  drop column user_id,
  drop column customer_name,
  drop column customer_phone,
  drop column starts_at,
  drop column ends_at,
  drop column price_tetri,
  drop column desk_paid_tetri,
  drop column payment_method,
  drop column status,
  drop column hold_expires_at,
  drop column free_cancellation_until,
  drop column cancellation_reason,
  drop column cancelled_at,
  drop column cancelled_by,
  drop column is_no_show,
  drop column created_by,
  drop column created_at;

-- A lesson keeps its coach and its time, which never change, for the exclusion constraint.
-- No new lesson can overlap one that has ended, and indexing those would slow the migration.
alter table lessons add column reserves_coach boolean not null default false;
update lessons set reserves_coach = true
where status <> 'cancelled' and ends_at > (select current_setting('migration.now')::timestamptz);
drop index lessons_club_id_starts_at_idx, lessons_coach_id_starts_at_idx;
alter table lessons
  add foreign key (id) references orders,
  alter column id drop default,
  alter column reserves_coach set default true,
  drop constraint lessons_no_overlap,
  add constraint lessons_no_overlap
    exclude using gist (coach_id with =, tstzrange(starts_at, ends_at) with &&) where (reserves_coach),
  drop column user_id,
  drop column customer_name,
  drop column customer_phone,
  drop column coach_price_tetri,
  drop column court_price_tetri,
  drop column desk_paid_tetri,
  drop column payment_method,
  drop column is_paid_in_cash,
  drop column status,
  drop column expires_at,
  drop column free_cancellation_until,
  drop column cancellation_reason,
  drop column submitted_at,
  drop column created_at;

alter table tournaments drop column court_price_tetri, drop column desk_paid_tetri;

analyze customers, orders, charges, ledger_entries, payments, refunds;

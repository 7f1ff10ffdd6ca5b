alter table customers
  add column order_count integer not null default 0,
  add column visit_count integer not null default 0,
  add column no_show_count integer not null default 0,
  add column last_visit_at timestamptz,
  add column has_open_order boolean not null default false;
alter table customers add column is_listed boolean not null generated always as (
  phone is not null or credit_tetri > 0 or has_open_order or order_count > 1 and name is not null) stored;

-- It has no foreign key, so that a write to an order takes no lock on its customer.
create table customer_refreshes (
  owner_id uuid not null,
  customer_id uuid not null,
  due_at timestamptz not null default 'epoch'
);
insert into customer_refreshes select owner_id, id from customers;
create index on customer_refreshes (owner_id, due_at);

create function enqueue_customer_refresh() returns trigger language plpgsql as $$
begin
  insert into customer_refreshes
    select owner_id, id from customers where id in (old.customer_id, new.customer_id);
  return null;
end $$;

create trigger enqueue_customer_refresh
  after insert or update of customer_id, status, is_no_show, starts_at, ends_at, due_tetri on orders
  for each row execute function enqueue_customer_refresh();

-- A histogram of the listed records. The trigger only appends, so that no two writers share a row.
create table customer_counts (
  owner_id uuid not null,
  last_visit_at timestamptz,
  customer_count integer not null
);
insert into customer_counts select owner_id, null, count(*) from customers where is_listed group by 1;
create index on customer_counts (owner_id);

create function count_listed_customer() returns trigger language plpgsql as $$
begin
  if (old.is_listed, old.last_visit_at) is distinct from (new.is_listed, new.last_visit_at) then
    insert into customer_counts
      select old.owner_id, old.last_visit_at, -1 where old.is_listed
      union all select new.owner_id, new.last_visit_at, 1 where new.is_listed;
  end if;
  return null;
end $$;

create trigger count_listed_customer after insert or update or delete on customers
  for each row execute function count_listed_customer();

create index orders_unsettled on orders (customer_id) where due_tetri > 0 or due_tetri < 0;
create index orders_cancelled_late on orders (club_id, starts_at)
  where cancellation_reason = 'player' and cancelled_at > free_cancellation_until;

alter table booking_changes rename to order_events;
alter table order_events rename column booking_id to order_id;
drop index booking_changes_booking_id_idx;
alter table order_events
  drop constraint booking_changes_pkey,
  drop constraint booking_changes_booking_id_fkey,
  alter column actor_id drop not null,
  add column club_id uuid,
  add column order_count integer not null default 1 check (order_count > 0),
  add column reduction_tetri bigint check (reduction_tetri >= 0),
  add column transaction_id xid8 not null default pg_current_xact_id(),
  add check (reduction_tetri is null or actor_id is not null);
update order_events set club_id = orders.club_id from orders where orders.id = order_id;
alter table order_events
  alter column club_id set not null,
  add primary key (order_id, id),
  add foreign key (order_id) references orders;
create index on order_events (club_id, created_at);
create index order_events_reductions on order_events (club_id, id) include (reduction_tetri, created_at)
  where reduction_tetri is not null;

create trigger append_only before update or delete on order_events
  for each row execute function refuse_ledger_change();

alter table club_staff add column last_read_event_id bigint not null default 0;

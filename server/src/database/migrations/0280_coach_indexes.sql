-- A coach's rows lie on as many pages as there are rows, so counts and sums read only these indexes.
drop index orders_coach_id_starts_at_idx;
create index orders_by_coach on orders (coach_id, starts_at)
  include (id, kind, status, club_id, booker_id, ends_at, due_tetri, is_no_show, created_at)
  where coach_id is not null;
drop index ledger_entries_coach_id_idx;
create index ledger_entries_by_coach on ledger_entries (coach_id, order_id)
  include (payee, received_by, method, amount_tetri) where coach_id is not null;

create index orders_unsettled_by_coach on orders (coach_id, starts_at)
  where coach_id is not null and (due_tetri > 0 or due_tetri < 0);
create index orders_classes_by_club on orders (club_id, starts_at, id) where kind = 'class';

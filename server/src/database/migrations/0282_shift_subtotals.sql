-- The totals of a club's desk entries with ids above after_entry_id, up to last_entry_id.
create table shift_subtotals (
  club_id uuid not null references clubs,
  method text not null,
  after_entry_id bigint not null,
  last_entry_id bigint not null,
  transfer_count integer not null,
  received_tetri bigint not null,
  returned_tetri bigint not null,
  primary key (club_id, method)
);

create index ledger_entries_desk_transfers on ledger_entries (transfer_id) include (id, amount_tetri)
  where received_by = 'club' and method <> 'credit' and not is_imported;

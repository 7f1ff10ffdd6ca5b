create table shifts (
  id uuid primary key,
  club_id uuid not null references clubs,
  shift_number integer not null check (shift_number > 0),
  previous_number integer generated always as (nullif(shift_number - 1, 0)) stored,
  after_entry_id bigint not null,
  last_entry_id bigint not null check (last_entry_id >= after_entry_id),
  after_event_id bigint not null,
  last_event_id bigint not null check (last_event_id >= after_event_id),
  opening_cash_tetri bigint not null check (opening_cash_tetri >= 0),
  expected_cash_tetri bigint not null,
  counted_cash_tetri bigint not null,
  remaining_cash_tetri bigint not null check (remaining_cash_tetri between 0 and counted_cash_tetri),
  note text not null,
  opened_at timestamptz not null,
  closed_at timestamptz not null,
  closed_by uuid not null references users,
  unique (club_id, shift_number),
  unique (club_id, shift_number, last_entry_id, last_event_id, remaining_cash_tetri),
  constraint shifts_are_consecutive
    foreign key (club_id, previous_number, after_entry_id, after_event_id, opening_cash_tetri)
    references shifts (club_id, shift_number, last_entry_id, last_event_id, remaining_cash_tetri)
);

create trigger append_only before update or delete on shifts
  for each row execute function refuse_ledger_change();

create index ledger_entries_desk on ledger_entries (club_id, id)
  include (transfer_id, method, amount_tetri, occurred_at)
  where received_by = 'club' and method <> 'credit' and not is_imported;

-- A row exists from a share's first checkout, payment or direct payment. The booker has none.
create table shares (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  order_id uuid not null references orders,
  match_id uuid not null references matches,
  occupant_id uuid not null,
  user_id uuid references users check (user_id = occupant_id),
  seat_count smallint not null check (seat_count in (2, 4)),
  status text not null default 'active' check (status in ('active', 'retained', 'released')),
  retained_at timestamptz,
  non_replacement_ids uuid[] not null default '{}',
  is_paid_directly boolean not null default false,
  excess_tetri bigint not null default 0 check (excess_tetri >= 0),
  unique (order_id, id),
  constraint shares_retention_check check ((retained_at is not null) = (status = 'retained'))
);
create unique index shares_one_per_seat on shares (order_id, occupant_id) where status = 'active';
create index on shares (user_id, match_id) where user_id is not null;
create index shares_with_excess on shares (order_id) where excess_tetri > 0;

-- The existing rows have no share, so they need no validation.
alter table payments
  add column share_id uuid,
  add foreign key (order_id, share_id) references shares (order_id, id) not valid;

alter table ledger_entries
  add column share_id uuid,
  add foreign key (order_id, share_id) references shares (order_id, id) not valid,
  add constraint ledger_entries_share_check
    check (share_id is null or order_id is not null and order_kind = 'booking' and payee = 'club') not valid;

create trigger share_is_final before update of share_id on ledger_entries
  for each row execute function refuse_ledger_change();

-- Identifies a customer's row on a second import, also after the record was edited, merged or erased.
create table imported_customers (
  club_id uuid not null references clubs,
  key_hash bytea not null,
  has_credit boolean not null,
  imported_at timestamptz not null,
  primary key (club_id, key_hash, has_credit)
);
create index on imported_customers (imported_at);

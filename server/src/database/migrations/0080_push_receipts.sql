create table push_receipts (
  id text primary key,
  token text not null references push_tokens on delete cascade,
  created_at timestamptz not null
);
create index on push_receipts (token);
create index on push_receipts (created_at);

create table announcements (
  id uuid primary key,
  club_id uuid not null references clubs,
  text text not null,
  created_by uuid not null references users,
  created_at timestamptz not null
);
create index on announcements (created_at);

create table calls (
  id uuid primary key,
  club_id uuid not null references clubs,
  order_id uuid not null references orders,
  block_id uuid references court_blocks,
  announcement_id uuid references announcements on delete cascade,
  ends_at timestamptz not null,
  called_by uuid references users,
  created_at timestamptz not null,
  check (num_nonnulls(block_id, announcement_id) = 1),
  unique (block_id, order_id),
  unique (announcement_id, order_id)
);
create index on calls (club_id, ends_at);
create index on calls (created_at);

create table call_recipients (
  call_id uuid not null references calls on delete cascade,
  is_customer boolean not null,
  user_id uuid references users check (user_id is not null or is_customer),
  notification_id bigint references notifications on delete set null
);
create index on call_recipients (call_id);
create index on call_recipients (user_id);
create index on call_recipients (notification_id);

alter table revoked_reservations drop column notification_id;

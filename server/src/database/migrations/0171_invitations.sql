create domain joinable_kind as text constraint is_joinable_kind check (value in ('match'));

-- A row is an invitation that awaits its answer.
create table invitations (
  subject_kind joinable_kind not null,
  subject_id uuid not null,
  user_id uuid not null references users,
  inviter_id uuid not null references users check (inviter_id <> user_id),
  created_at timestamptz not null,
  primary key (subject_id, user_id)
);
create index on invitations (user_id);
create index on invitations (inviter_id);
create index on invitations (created_at);

create table seat_subscriptions (
  subject_kind joinable_kind not null,
  subject_id uuid not null,
  user_id uuid not null references users,
  created_at timestamptz not null,
  primary key (subject_id, user_id)
);
create index on seat_subscriptions (user_id);
create index on seat_subscriptions (created_at);

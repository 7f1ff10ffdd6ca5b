-- Null in the existing rows, whose outcome was not recorded.
alter table notifications add column delivery_status text check (delivery_status in
  ('pending', 'push_accepted', 'bot_pending', 'bot_sent', 'muted', 'no_channel', 'failed'));
alter table notifications alter column delivery_status set default 'pending';

-- A receipt outlives its token, because it can still correct its notification.
alter table push_receipts
  add column notification_id bigint references notifications on delete set null,
  alter column token drop not null,
  drop constraint push_receipts_token_fkey,
  add foreign key (token) references push_tokens on delete set null;
create index on push_receipts (notification_id);

alter table revoked_reservations
  add column notification_id bigint references notifications on delete set null;
create index on revoked_reservations (notification_id);

create table notification_windows (
  subject text not null,
  user_id uuid not null references users on delete cascade,
  actor_id uuid not null references users on delete cascade,
  id bigint not null unique generated always as identity,
  sent_content jsonb,
  held_content jsonb,
  ends_at timestamptz not null,
  primary key (subject, user_id, actor_id)
);

create table sent_invitations (
  actor_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sent_invitations (actor_id, created_at);
create index on sent_invitations (created_at);

-- The first release showed any club's staff bookings to the account with the typed number. Those of
-- a club that was never approved become link requests, which appear once it is.
update customers set user_id = null
from clubs
where clubs.id = customers.club_id and clubs.status <> 'active' and customers.user_id is not null
  and not exists (
    select from admin_actions where action = 'clubApproved' and target_id::text = clubs.id::text)
  and not exists (select from orders where orders.club_id = clubs.id and booker_id is not null);

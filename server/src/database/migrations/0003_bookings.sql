create extension if not exists btree_gist;

create table reservations (
  court_id uuid not null references courts,
  kind text not null check (kind in ('booking', 'lesson', 'tournament', 'block')),
  owner_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  hold_expires_at timestamptz,
  debtor_id uuid references users,
  primary key (court_id, starts_at) include (ends_at, hold_expires_at),
  -- The 24-hour bound lets a day query read a bounded range of the primary key.
  check (ends_at > starts_at and ends_at - starts_at <= interval '24 hours'),
  constraint reservations_no_overlap
    exclude using gist (court_id with =, tstzrange(starts_at, ends_at) with &&)
);
create index on reservations (owner_id);
create index on reservations (court_id, hold_expires_at) where hold_expires_at is not null;
create index on reservations (debtor_id, starts_at) where debtor_id is not null;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  court_id uuid not null,
  source text not null check (source in ('app', 'staff', 'import')),
  user_id uuid references users check ((user_id is not null) = (source = 'app')),
  customer_name text,
  customer_phone text,
  note text not null default '',
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  price_tetri integer not null check (price_tetri >= 0),
  desk_paid_tetri integer not null default 0 check (desk_paid_tetri >= 0),
  payment_method text not null check (payment_method in ('cash', 'card')),
  status text not null check (status in ('held', 'confirmed', 'cancelled')),
  hold_expires_at timestamptz check ((hold_expires_at is not null) = (status = 'held')),
  free_cancellation_until timestamptz not null,
  cancellation_reason text
    check (cancellation_reason in ('player', 'club', 'hold_expired', 'hold_replaced', 'payment_failed'))
    check ((cancellation_reason is not null) = (status = 'cancelled')),
  cancelled_at timestamptz,
  cancelled_by uuid references users,
  is_no_show boolean not null default false,
  tournament_id uuid,
  reminded_starts_at timestamptz,
  created_at timestamptz not null,
  foreign key (club_id, court_id) references courts (club_id, id)
);
create index on bookings (user_id, ends_at) where user_id is not null;
create index on bookings (customer_phone, ends_at) where customer_phone is not null;
create index on bookings (club_id, starts_at);
create unique index bookings_one_hold_per_user on bookings (user_id) where status = 'held';

create table desk_payments (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  amount_tetri integer not null check (amount_tetri <> 0),
  method text not null check (method in ('cash', 'terminal', 'transfer')),
  created_at timestamptz not null
);
create index on desk_payments (booking_id);

create table payments (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  purpose text not null check (purpose in ('booking', 'lesson')),
  subject_id uuid not null unique,
  amount_tetri integer not null check (amount_tetri > 0),
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  provider_payment_id text unique,
  checkout_url text,
  expires_at timestamptz not null,
  next_check_at timestamptz not null,
  paid_at timestamptz check ((paid_at is not null) = (status = 'paid')),
  created_at timestamptz not null
);
create index on payments (next_check_at) where status = 'pending';
create index on payments (user_id);

create table refunds (
  payment_id uuid primary key references payments,
  idempotency_key uuid not null default gen_random_uuid(),
  provider_refund_id text,
  failure_count integer not null default 0,
  last_failure text check (last_failure in ('rejected', 'provider_error')),
  next_attempt_at timestamptz not null,
  completed_at timestamptz,
  created_at timestamptz not null
);
create index on refunds (next_attempt_at) where completed_at is null;

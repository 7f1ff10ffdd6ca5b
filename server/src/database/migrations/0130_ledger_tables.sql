-- 0131 fills these tables. 0132 then adds their foreign keys and indexes, which is several times faster.

create table customers (
  id uuid primary key default gen_random_uuid(),
  club_id uuid,
  coach_id uuid check ((coach_id is null) <> (club_id is null)),
  owner_id uuid not null generated always as (coalesce(club_id, coach_id)) stored,
  user_id uuid,
  name text,
  phone text,
  note text not null default '',
  is_trusted boolean not null default false,
  created_at timestamptz not null
);

create table phone_hash_key (key bytea not null);
create unique index phone_hash_key_one_row on phone_hash_key ((true));
insert into phone_hash_key values (uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()));

create domain order_kind as text check (value in ('booking', 'lesson', 'tournament'));
create domain payee as text check (value in ('club', 'coach'));

create table orders (
  id uuid not null,
  kind order_kind not null,
  club_id uuid not null,
  customer_id uuid not null,
  booker_id uuid,
  coach_id uuid check ((coach_id is not null) = (kind = 'lesson')) check (coach_id <> booker_id),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  status text not null check (status in ('held', 'requested', 'confirmed', 'cancelled')),
  payment_method text not null check (payment_method in ('cash', 'card')),
  due_tetri bigint not null,
  hold_expires_at timestamptz
    check ((hold_expires_at is not null) = (status in ('held', 'requested'))),
  submitted_at timestamptz check (status = 'cancelled' or (submitted_at is null) = (status = 'held')),
  free_cancellation_until timestamptz not null,
  charges_late_cancellations boolean not null default false,
  is_no_show boolean not null default false,
  cancellation_reason text
    check (cancellation_reason in ('player', 'club', 'coach', 'declined', 'coach_unavailable',
      'request_expired', 'hold_expired', 'hold_replaced', 'payment_failed'))
    check ((cancellation_reason is not null) = (status = 'cancelled')),
  cancelled_at timestamptz,
  cancelled_by uuid,
  created_by uuid,
  created_at timestamptz not null
);

create table charges (
  id bigint generated always as identity,
  order_id uuid not null,
  kind text not null check (kind in ('court', 'coaching', 'extension', 'shortening', 'adjustment',
    'reversal', 'cancellation_fee', 'no_show_fee', 'waiver')),
  payee payee not null,
  amount_tetri bigint not null,
  duration_minutes integer check ((duration_minutes is not null) = (kind in ('extension', 'shortening'))),
  actor_id uuid,
  occurred_at timestamptz not null,
  business_date date not null
);

create table ledger_entries (
  id bigint primary key generated always as identity,
  transfer_id uuid not null,
  kind text not null
    check (kind in ('payment', 'return', 'reversal', 'payout', 'settlement', 'opening')),
  order_id uuid check ((order_id is not null) = (kind in ('payment', 'return', 'reversal'))),
  order_kind order_kind check ((order_kind is null) = (kind in ('payout', 'opening'))),
  club_id uuid check (club_id is not null or kind = 'payout'),
  coach_id uuid,
  payee payee not null,
  payee_id uuid not null
    generated always as (case payee when 'club' then club_id else coach_id end) stored,
  payer_id uuid,
  received_by text not null check (received_by in ('operator', 'club', 'coach')),
  method text not null check (method in ('card', 'cash', 'terminal', 'transfer')),
  amount_tetri bigint not null check (amount_tetri <> 0),
  payment_id uuid check ((payment_id is not null) = (order_id is not null)),
  refund_id uuid check ((refund_id is not null) = (kind = 'return' and method = 'card')),
  reversed_transfer_id uuid
    check ((reversed_transfer_id is not null) = (kind = 'reversal') or kind in ('payout', 'settlement')),
  reason text,
  bank_reference text check ((bank_reference is not null) = (kind = 'payout')),
  is_imported boolean not null default false,
  actor_id uuid,
  occurred_at timestamptz not null,
  business_date date not null,
  check ((received_by = 'operator') = (method = 'card' or kind = 'payout')),
  check (kind <> 'payment' or amount_tetri > 0),
  check (kind not in ('return', 'payout') or (amount_tetri < 0) = (reversed_transfer_id is null))
);

alter table clubs add column charges_late_cancellations boolean not null default false;

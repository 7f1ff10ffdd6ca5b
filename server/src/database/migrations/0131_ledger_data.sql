-- Copies bookings, lessons, tournaments and their money into the tables of 0130. Every order keeps
-- its balance, and the checks at the end abort the migration if any amount differs.

set local work_mem = '128MB';
set local maintenance_work_mem = '256MB';
set local jit = off;

-- A process of the released version must not write a row between its copy and the drop in 0132.
lock table bookings, lessons, tournaments, payments, refunds, desk_payments, event_payments;

create function pg_temp.get_closing_minute(target_club_id uuid, business_date date)
returns integer language sql stable as $$
  select coalesce((coalesce(
    (select intervals from hours_overrides where club_id = clubs.id and date = business_date),
    weekly_hours -> (extract(isodow from business_date)::integer - 1)) -> -1 ->> 'end')::integer, 0)
  from clubs where id = target_club_id
$$;

create function pg_temp.get_business_date(club_id uuid, wall_time timestamp)
returns date language sql stable as $$
  select wall_time::date - case
    when wall_time::time >= '06:00' then 0
    when extract(epoch from wall_time::time) / 60 + 1440
      < pg_temp.get_closing_minute(club_id, wall_time::date - 1) then 1
    else 0 end
$$;

create temporary table old_orders on commit drop as
with sources as (
  select id, 'booking' as kind, club_id, null::uuid as coach_id, true as has_court, user_id,
    customer_name, customer_phone, series_id, starts_at, ends_at, status, payment_method,
    price_tetri::bigint as court_tetri, 0 as coach_tetri, desk_paid_tetri::bigint,
    false as is_paid_in_cash, hold_expires_at,
    case when status = 'confirmed' then created_at end as submitted_at,
    free_cancellation_until, is_no_show, cancellation_reason, cancelled_at, cancelled_by,
    created_by, created_at
  from bookings
  union all
  -- A lesson that was restored after its club became external has a court price and no court.
  select id, 'lesson', club_id, coach_id, court_id is not null or court_price_tetri > 0, user_id,
    customer_name, customer_phone, null, starts_at, ends_at, status, payment_method,
    court_price_tetri, coach_price_tetri, desk_paid_tetri, is_paid_in_cash, expires_at,
    coalesce(submitted_at, case when status in ('requested', 'confirmed') then created_at end),
    free_cancellation_until, false, cancellation_reason, null, null,
    case when user_id is null then coach_id end, created_at
  from lessons
  union all
  select id, 'tournament', club_id, null, true, organiser_id,
    null, null, null, starts_at, ends_at,
    case when is_released then 'cancelled' else 'confirmed' end, 'cash',
    court_price_tetri, 0, desk_paid_tetri, false, null, created_at,
    starts_at, false,
    case when not is_released then null when is_revoked then 'club' else 'player' end,
    null, null, null, created_at
  from tournaments,
    lateral (select exists (select from reservations where owner_id = id) as has_courts,
      id in (select owner_id from revoked_reservations) as is_revoked) as courts,
    lateral (select not has_courts and court_price_tetri = 0
      and status in ('finished', 'cancelled') as is_released) as state
  where has_courts or is_revoked or court_price_tetri > 0
    or exists (select from event_payments where owner_id = tournaments.id)
)
select sources.*, time_zone,
  case when coach_id is null or has_court and sources.user_id is not null
    then club_id else coach_id end as owner_id,
  coalesce(users.display_name, customer_name) as name,
  coalesce(users.phone, customer_phone) as phone,
  coalesce(users.phone, customer_phone, sources.user_id::text,
    series_id || coalesce(customer_name, ''), sources.id::text) as customer_key,
  payments.id as payment_id, payments.user_id as payer_id, paid_at,
  case payments.status when 'paid' then payments.amount_tetri else 0 end as card_tetri,
  refunds.created_at as refunded_at
from sources
  join clubs on clubs.id = club_id
  left join users on users.id = sources.user_id
  left join payments on subject_id = sources.id
  left join refunds on refunds.payment_id = payments.id;
analyze old_orders;

-- A record takes its account's name if that person has booked in the app, and else the latest typed one.
create temporary table old_customers on commit drop as
select distinct on (owner_id, customer_key collate "C")
  gen_random_uuid() as customer_id, owner_id, customer_key, owner_id = club_id as is_owned_by_club,
  name as record_name, phone as record_phone, created_at as record_created_at
from old_orders
order by owner_id, customer_key collate "C", name is null, user_id is null, created_at desc;
analyze old_customers;

insert into customers (id, club_id, coach_id, user_id, name, phone, created_at)
select customer_id, case when is_owned_by_club then owner_id end,
  case when not is_owned_by_club then owner_id end,
  users.id, record_name, record_phone, record_created_at
from old_customers left join users on users.phone = record_phone;

-- A typed name that differs from its record's stays in the note.
create temporary table other_names on commit drop as
select id, customer_name as name
from old_orders join old_customers using (owner_id, customer_key)
where customer_name <> record_name;
update bookings set note = concat_ws(e'\n', name, nullif(note, ''))
from other_names where other_names.id = bookings.id;
update lessons set note = concat_ws(e'\n', name, nullif(note, ''))
from other_names where other_names.id = lessons.id;

alter table club_bans add column phone_hash bytea;
update club_bans set phone_hash = sha256(key || convert_to(phone, 'utf8'))
from users, phone_hash_key where users.id = user_id;
-- An account without a number has never booked, and has no number to ban.
delete from club_bans where phone_hash is null;
-- Staff see and lift a ban on its customer's record.
insert into customers (club_id, user_id, name, phone, created_at)
select club_id, user_id, display_name, phone, club_bans.created_at
from club_bans join users on users.id = user_id
where not exists (select from old_customers where owner_id = club_id and record_phone = phone);

insert into orders (id, kind, club_id, customer_id, booker_id, coach_id, starts_at, ends_at, status,
  payment_method, due_tetri, hold_expires_at, submitted_at, free_cancellation_until, is_no_show,
  cancellation_reason, cancelled_at, cancelled_by, created_by, created_at)
select id, kind, club_id, customer_id, user_id, coach_id, starts_at, ends_at, status, payment_method,
  case
    when status = 'cancelled' then -desk_paid_tetri
    when is_paid_in_cash then 0
    else court_tetri + coach_tetri - desk_paid_tetri
      - case when refunded_at is null then card_tetri else 0 end
  end,
  hold_expires_at,
  coalesce(submitted_at, case
    when payment_id is null and kind = 'booking' then created_at
    when cancellation_reason in ('player', 'club') and paid_at <= cancelled_at then paid_at end),
  free_cancellation_until, is_no_show, cancellation_reason, cancelled_at, cancelled_by,
  created_by, created_at
from old_orders join old_customers using (owner_id, customer_key);

-- One row per order and payee, with that payee's part of each amount.
create temporary view old_parts as
select old_orders.*, part.*
from old_orders, lateral (values
  ('club', 'court', court_tetri, card_tetri - least(card_tetri, coach_tetri),
    court_tetri - desk_paid_tetri),
  ('coach', 'coaching', coach_tetri, least(card_tetri, coach_tetri), coach_tetri)
) as part(payee, charge_kind, price_part_tetri, card_part_tetri, cash_part_tetri)
where case payee when 'club' then has_court else coach_id is not null end;

insert into charges (order_id, kind, payee, amount_tetri, actor_id, occurred_at, business_date)
select id, charge_kind, payee, price_part_tetri, coalesce(user_id, created_by), created_at,
  pg_temp.get_business_date(club_id, created_at at time zone time_zone)
from old_parts;

-- A cancelled order is charged the card money that was kept.
insert into charges (order_id, kind, payee, amount_tetri, actor_id, occurred_at, business_date)
select id, charge.kind, payee, amount_tetri, cancelled_by, occurred_at,
  pg_temp.get_business_date(club_id, occurred_at at time zone time_zone)
from old_parts,
  lateral (select coalesce(cancelled_at, refunded_at, paid_at, created_at) as occurred_at) as times,
  lateral (values
    ('reversal', -price_part_tetri),
    ('cancellation_fee', case when refunded_at is null then card_part_tetri else 0 end)
  ) as charge(kind, amount_tetri)
where status = 'cancelled' and amount_tetri <> 0;

create temporary table old_entries (
  sequence_number bigint generated always as identity,
  order_id uuid, transfer_id uuid, payment_id uuid, kind text, payee text, received_by text,
  method text, amount_tetri bigint, actor_id uuid, occurred_at timestamptz
) on commit drop;

-- The history of a booking has the staff member who recorded each desk payment.
create temporary table old_desk_transfers on commit drop as
select id, booking_id as order_id, amount_tetri, method, created_at, (
  select actor_id from booking_changes as change
  where change.booking_id = payment.booking_id and change.created_at = payment.created_at
    and action in ('paid', 'paymentReturned')
    and (params ->> 'amountTetri')::integer = abs(amount_tetri)
  limit 1)
from desk_payments as payment
union all
select gen_random_uuid(), owner_id, amount_tetri, method, created_at, actor_id from event_payments;

insert into old_entries (order_id, transfer_id, payment_id, kind, payee, received_by, method,
  amount_tetri, actor_id, occurred_at)
select id, payment_id, payment_id, 'payment', payee, 'operator', 'card', card_part_tetri,
  payer_id, paid_at
from old_parts where card_part_tetri > 0
union all
select id, md5(payment_id || 'return')::uuid, payment_id, 'return', payee, 'operator', 'card',
  -card_part_tetri, null, refunded_at
from old_parts where card_part_tetri > 0 and refunded_at is not null
union all
select order_id, id, id, 'payment', 'club', 'club', method, amount_tetri, actor_id, created_at
from old_desk_transfers where amount_tetri > 0
union all
-- The time of a coach's cash was not stored. That of a cancelled lesson counts as returned.
select id, md5(id || entry.kind)::uuid, md5(id || 'payment')::uuid, entry.kind, payee, 'coach',
  'cash', sign * cash_part_tetri, coach_id,
  least(starts_at, current_setting('migration.now')::timestamptz)
from old_parts, (values ('payment', 1), ('return', -1)) as entry(kind, sign)
where is_paid_in_cash and cash_part_tetri > 0 and (sign = 1 or status = 'cancelled');
create index on old_entries (order_id);
analyze old_entries;

-- A desk return named no payment. It is taken from those of its own method first, newest first.
do $$
declare
  desk_return record;
  payment record;
  unassigned_tetri bigint;
begin
  for desk_return in select * from old_desk_transfers where amount_tetri < 0 order by created_at loop
    unassigned_tetri = -desk_return.amount_tetri;
    for payment in
      select payment_id, sum(amount_tetri) as remaining_tetri from old_entries
      where order_id = desk_return.order_id and received_by = 'club'
      group by payment_id having sum(amount_tetri) > 0
      order by min(occurred_at) > desk_return.created_at,
        bool_or(kind = 'payment' and method = desk_return.method) desc, min(occurred_at) desc
    loop
      insert into old_entries (order_id, transfer_id, payment_id, kind, payee, received_by, method,
        amount_tetri, actor_id, occurred_at)
      values (desk_return.order_id, desk_return.id, payment.payment_id, 'return', 'club', 'club',
        desk_return.method, -least(unassigned_tetri, payment.remaining_tetri),
        desk_return.actor_id, desk_return.created_at);
      unassigned_tetri = unassigned_tetri - payment.remaining_tetri;
      exit when unassigned_tetri <= 0;
    end loop;
  end loop;
end $$;

insert into ledger_entries (transfer_id, kind, order_id, order_kind, club_id, coach_id, payee,
  payer_id, received_by, method, amount_tetri, payment_id, refund_id, is_imported, actor_id,
  occurred_at, business_date)
select transfer_id, entry.kind, order_id, old_orders.kind, club_id, coach_id, payee,
  case when method = 'card' then payer_id end, received_by, method, amount_tetri, entry.payment_id,
  case when method = 'card' and entry.kind = 'return' then entry.payment_id end, true, actor_id,
  occurred_at, pg_temp.get_business_date(club_id, occurred_at at time zone time_zone)
from old_entries as entry join old_orders on old_orders.id = order_id
order by occurred_at, amount_tetri < 0, sequence_number;

-- Coaches and clubs have settled the lessons that have ended outside the app.
insert into ledger_entries (transfer_id, kind, club_id, coach_id, payee, received_by, method,
  amount_tetri, is_imported, occurred_at, business_date)
select gen_random_uuid(), 'opening', club_id, coach_id, 'club', 'coach', 'cash',
  -sum(cash_part_tetri), true, now, pg_temp.get_business_date(club_id, now at time zone time_zone)
from old_parts, (select current_setting('migration.now')::timestamptz as now) as clock
where is_paid_in_cash and payee = 'club' and cash_part_tetri > 0
  and status = 'confirmed' and ends_at <= now
group by club_id, coach_id, time_zone, now;

drop view old_parts;
delete from booking_changes where action in ('paid', 'paymentReturned');

-- The revocation route now has a body, whose default value is part of a request's hash.
create function pg_temp.hash_revocation(club_id uuid, owner_id uuid, body text)
returns text language sql immutable as $$
  select translate(encode(sha256(convert_to(
    format('[[{"clubId":"%s","ownerId":"%s"},null],%s]', club_id, owner_id, body), 'utf8')),
    'base64'), '+/=', '-_')
$$;
update idempotency_records
set request_hash = pg_temp.hash_revocation(club_id, id, '{"isCustomerRequest":false}')
from (
  select club_id, id from lessons where cancellation_reason = 'club'
  union all
  select club_id, id from tournaments) as owners
where route_key = 'POST /clubs/:clubId/reservations/:ownerId/revocation'
  and request_hash = pg_temp.hash_revocation(club_id, id, 'null');

do $$
declare
  mismatch record;
begin
  select club_id, business_date, method, sum(amount_tetri) as difference_tetri into mismatch
  from (
    select club_id, business_date, method, amount_tetri from ledger_entries
    where payee = 'club' and received_by <> 'coach'
    union all
    select club_id, pg_temp.get_business_date(club_id, occurred_at at time zone time_zone), method,
      -amount_tetri
    from revenue_entries join clubs on clubs.id = club_id) as amounts
  group by club_id, business_date, method having sum(amount_tetri) <> 0 order by business_date;
  if found then
    raise exception 'ledger_entries must equal revenue_entries, but differ by % tetri for club %, date %, method %',
      mismatch.difference_tetri, mismatch.club_id, mismatch.business_date, mismatch.method;
  end if;

  select order_id, sum(amount_tetri) as difference_tetri into mismatch
  from (
    select order_id, amount_tetri from charges
    union all
    select order_id, -amount_tetri from ledger_entries where order_id is not null
    union all
    select id, -due_tetri from orders) as amounts
  group by order_id having sum(amount_tetri) <> 0 order by difference_tetri;
  if found then
    raise exception 'charges minus ledger_entries must equal the earlier amount due, but differ by % tetri for order %',
      mismatch.difference_tetri, mismatch.order_id;
  end if;
end $$;

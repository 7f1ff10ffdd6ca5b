-- The slot that an imported booking had in its file. It identifies the row on a second import,
-- also after staff have moved or cancelled the booking.
create table imported_slots (
  booking_id uuid primary key references bookings on delete cascade,
  court_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null
);
create index on imported_slots (court_id, starts_at);

-- With the primary key, this lets a report read a year of reservations from indexes alone.
create index reservations_blocks on reservations (court_id, starts_at)
  include (ends_at, hold_expires_at) where kind = 'block';

-- Every amount received or returned for a booking, ordered by club. The source tables have no
-- club column, so reading them would cost more with every other club's rows.
create table revenue_entries (
  club_id uuid not null references clubs,
  method text not null check (method in ('card', 'cash', 'terminal', 'transfer')),
  amount_tetri integer not null,
  occurred_at timestamptz not null
);
create index on revenue_entries (club_id, occurred_at) include (method, amount_tetri);

create function record_desk_revenue() returns trigger language plpgsql as $$
begin
  insert into revenue_entries
    select club_id, new.method, new.amount_tetri, new.created_at
    from bookings where id = new.booking_id;
  return null;
end $$;

create function record_card_revenue() returns trigger language plpgsql as $$
begin
  insert into revenue_entries
    select club_id, 'card', new.amount_tetri, new.paid_at from bookings where id = new.subject_id;
  return null;
end $$;

create function record_card_refund() returns trigger language plpgsql as $$
begin
  insert into revenue_entries
    select club_id, 'card', -amount_tetri, new.created_at
    from payments join bookings on bookings.id = subject_id where payments.id = new.payment_id;
  return null;
end $$;

create trigger record_revenue after insert on desk_payments
  for each row execute function record_desk_revenue();
create trigger record_inserted_revenue after insert on payments
  for each row when (new.status = 'paid') execute function record_card_revenue();
create trigger record_updated_revenue after update of status on payments
  for each row when (new.status = 'paid' and old.status <> 'paid')
  execute function record_card_revenue();
create trigger record_revenue after insert on refunds
  for each row execute function record_card_refund();

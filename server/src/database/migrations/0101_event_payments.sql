-- The front desk takes payments for the courts of events: lessons and tournaments.
alter table lessons
  add column desk_paid_tetri integer not null default 0
    check (desk_paid_tetri between 0 and court_price_tetri);
alter table tournaments
  add column desk_paid_tetri bigint not null default 0 check (desk_paid_tetri >= 0);

-- These find the money that a club has to hand back.
create index lessons_overpaid on lessons (club_id)
  where status = 'cancelled' and desk_paid_tetri > 0;
create index tournaments_overpaid on tournaments (club_id)
  where desk_paid_tetri > court_price_tetri;

create table event_payments (
  id bigint primary key generated always as identity,
  club_id uuid not null references clubs,
  owner_id uuid not null,
  actor_id uuid not null references users,
  amount_tetri integer not null check (amount_tetri <> 0),
  method text not null check (method in ('cash', 'terminal', 'transfer')),
  created_at timestamptz not null
);
create index on event_payments (owner_id);

create function record_event_revenue() returns trigger language plpgsql as $$
begin
  insert into revenue_entries values (new.club_id, new.method, new.amount_tetri, new.created_at);
  return null;
end $$;

create trigger record_revenue after insert on event_payments
  for each row execute function record_event_revenue();

-- The club's part of each card payment: all of a booking, and the court of a lesson.
create view club_card_shares as
  select payments.id as payment_id, club_id, amount_tetri
    from payments join bookings on bookings.id = subject_id
  union all
  select payments.id, club_id, court_price_tetri
    from payments join lessons on lessons.id = subject_id where court_price_tetri > 0;

create or replace function record_card_revenue() returns trigger language plpgsql as $$
begin
  insert into revenue_entries
    select club_id, 'card', amount_tetri, new.paid_at
    from club_card_shares where payment_id = new.id;
  return null;
end $$;

create or replace function record_card_refund() returns trigger language plpgsql as $$
begin
  insert into revenue_entries
    select club_id, 'card', -amount_tetri, new.created_at
    from club_card_shares where payment_id = new.payment_id;
  return null;
end $$;

insert into revenue_entries
  select club_id, 'card', sign * shares.amount_tetri, occurred_at
  from club_card_shares as shares
    left join refunds using (payment_id)
    join payments on payments.id = payment_id,
    lateral (values (1, paid_at), (-1, refunds.created_at)) as transfer(sign, occurred_at)
  where purpose = 'lesson' and occurred_at is not null;

-- A row lasts until its lesson or class is cancelled.
create table coach_reservations (
  order_id uuid primary key references orders,
  coach_id uuid not null references coaches,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  -- The 2-hour bound lets a day query read a bounded range of the orders by (coach_id, starts_at).
  check (ends_at > starts_at and ends_at - starts_at <= interval '2 hours'),
  constraint coach_reservations_no_overlap
    exclude using gist (coach_id with =, tstzrange(starts_at, ends_at) with &&)
);
insert into coach_reservations select id, coach_id, starts_at, ends_at from lessons where reserves_coach;

alter table lessons drop constraint lessons_no_overlap, drop column reserves_coach;

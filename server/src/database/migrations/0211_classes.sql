-- Every stored value passes the wider checks, so the rows need no scan.
alter domain order_kind drop constraint order_kind_check;
alter domain order_kind add constraint order_kind_check check (
  value in ('booking', 'lesson', 'tournament', 'class', 'enrollment', 'sale', 'credit_purchase')) not valid;

alter domain joinable_kind drop constraint is_joinable_kind;
alter domain joinable_kind add constraint is_joinable_kind check (value in ('match', 'class'));

alter table orders
  drop constraint orders_check,
  add constraint orders_coach_check
    check ((coach_id is not null) = (kind in ('lesson', 'class', 'enrollment'))) not valid,
  drop constraint orders_cancellation_reason_check,
  add constraint orders_cancellation_reason_check
    check (cancellation_reason in ('player', 'club', 'coach', 'declined', 'coach_unavailable',
      'request_expired', 'hold_expired', 'hold_replaced', 'payment_failed', 'account_suspended',
      'below_minimum'))
    not valid;

alter table reservations
  drop constraint reservations_kind_check,
  add constraint reservations_kind_check
    check (kind in ('booking', 'lesson', 'tournament', 'class', 'block')) not valid;

alter table revoked_reservations
  drop constraint revoked_reservations_kind_check,
  add constraint revoked_reservations_kind_check
    check (kind in ('booking', 'lesson', 'tournament', 'class'));

create index orders_classes on orders (starts_at, id, club_id) where kind = 'class';
create index orders_classes_by_coach on orders (coach_id, starts_at, id) where kind = 'class';

create table classes (
  id uuid primary key references orders,
  series_id uuid,
  title text not null,
  sport sport not null,
  court_id uuid references courts,
  price_tetri integer not null check (price_tetri >= 0),
  min_students integer not null check (min_students between 1 and max_students),
  max_students integer not null check (max_students between 2 and 8),
  min_rating_milli integer not null check (min_rating_milli <= max_rating_milli),
  max_rating_milli integer not null,
  minimum_check_at timestamptz,
  ignores_minimum boolean not null default false,
  is_reminded boolean not null default false,
  unique (id, max_students)
);
create index on classes (series_id) where series_id is not null;
create index on classes (minimum_check_at) where minimum_check_at is not null;

-- Distinct seats below a copy of the class's max_students cannot outnumber it.
create table enrollments (
  id uuid primary key references orders,
  class_id uuid not null,
  seat_count integer not null,
  seat_index integer constraint enrollments_seat_exists check (seat_index >= 0 and seat_index < seat_count),
  student_record_id uuid not null references customers,
  foreign key (class_id, seat_count) references classes (id, max_students) on update cascade,
  constraint enrollments_unique_seat unique (class_id, seat_index) include (id)
);
create unique index enrollments_one_seat_per_student on enrollments (student_record_id, class_id)
  where seat_index is not null;

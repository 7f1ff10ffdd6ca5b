alter table match_seats drop constraint match_seats_match_id_starts_at_ends_at_match_status_fkey;

alter table matches
  add visibility text not null default 'open' check (visibility in ('open', 'private')),
  add seat_count smallint not null default 4 check (seat_count in (2, 4)),
  add removed_user_ids uuid[] not null default '{}',
  drop constraint matches_cancellation_reason_check,
  add constraint matches_cancellation_reason_check check (cancellation_reason in
    ('organiser', 'organiser_unavailable', 'booking_cancelled', 'not_filled', 'result_voided')),
  drop constraint matches_id_starts_at_ends_at_status_key,
  add unique (id, starts_at, ends_at, status, seat_count);

alter table match_seats add seat_count smallint not null default 4, add guest_id uuid;
update match_seats set guest_id = gen_random_uuid() where user_id is null;

-- A deferrable key is checked at the end of the statement, so one update can swap two seats.
-- The stored rows satisfied the previous foreign key, so the new one needs no validation.
alter table match_seats
  drop constraint match_seats_pkey,
  add primary key (match_id, seat_index) deferrable,
  add constraint match_seats_have_occupant check (num_nulls(user_id, guest_id) = 1),
  add constraint match_seats_exist check (seat_count = 4 or seat_index in (0, 2)),
  add constraint match_seats_follow_match
    foreign key (match_id, starts_at, ends_at, match_status, seat_count)
    references matches (id, starts_at, ends_at, status, seat_count) on update cascade not valid;

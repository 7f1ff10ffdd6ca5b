alter table bookings add column move_count smallint not null default 0;
alter table match_seats add column free_leave_until timestamptz;

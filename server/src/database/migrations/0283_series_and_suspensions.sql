create index on bookings (series_id) where series_id is not null;
create index users_suspended on users (created_at, id) where suspended_at is not null;

-- The admin console lists accounts, newest first.
create index on users (created_at, id);

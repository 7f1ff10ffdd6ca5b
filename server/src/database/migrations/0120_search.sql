-- Trigram indexes serve the searches for part of a name or phone number.
create extension if not exists pg_trgm;

-- Every search scans an index's list of pending entries, so these options keep it short.
create index on users using gin (display_name gin_trgm_ops, phone gin_trgm_ops)
  with (fastupdate = off);
create index on bookings using gin (customer_name gin_trgm_ops, customer_phone gin_trgm_ops)
  with (gin_pending_list_limit = 256) where user_id is null;

-- With `club_id`, a customer search reads only its own club's bookings of the matching players.
drop index bookings_user_id_ends_at_idx;
create index on bookings (user_id, ends_at, club_id) where user_id is not null;

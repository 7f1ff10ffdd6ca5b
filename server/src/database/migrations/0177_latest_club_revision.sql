-- A volatile function takes a new snapshot, so it sees what was committed while the calling
-- statement waited for a lock.
create function read_latest_club_revision(club_id uuid) returns uuid language plpgsql volatile as $$
begin
  return (select revision from clubs where id = club_id);
end $$;

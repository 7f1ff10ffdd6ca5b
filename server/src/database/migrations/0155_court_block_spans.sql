alter table revoked_reservations
  add column outcome text not null default 'cancelled'
    check (outcome in ('moved', 'reduced', 'cancelled')),
  add column target_court_id uuid references courts,
  add check ((target_court_id is not null) = (outcome = 'moved'));
alter table revoked_reservations alter column outcome drop default;

-- A block covers a court unless its rows there ended early, which means that it was removed.
alter table court_blocks add column court_ids uuid[];
update court_blocks set court_ids = array(
  select court_id from reservations where owner_id = court_blocks.id
  group by court_id
  having max(reservations.ends_at) > current_setting('migration.now')::timestamptz
    or max(reservations.ends_at) = court_blocks.ends_at);
alter table court_blocks alter column court_ids set not null;
create index on court_blocks (club_id, ends_at);

-- Covers the time that had become free inside a block, oldest block first.
do $$
declare
  block record;
begin
  for block in
    select id, court_id, tstzrange(starts_at, ends_at) as span
    from court_blocks, unnest(court_ids) as court_id
    where ends_at > current_setting('migration.now')::timestamptz
    order by created_at, id
  loop
    insert into reservations (court_id, kind, owner_id, starts_at, ends_at)
    select block.court_id, 'block', block.id, part_start, least(part_start + '24 hours', upper(gap))
    from unnest(multirange(block.span) - (
        select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from reservations
        where court_id = block.court_id and tstzrange(starts_at, ends_at) && block.span)) as gap,
      generate_series(lower(gap), upper(gap), '24 hours') as part_start
    where part_start < upper(gap);
  end loop;
end $$;

create table price_layers (
  club_id uuid not null,
  court_id uuid not null,
  first_date date not null,
  last_date date check (last_date >= first_date),
  weekly_segments jsonb not null check (jsonb_array_length(weekly_segments) = 7),
  unique nulls not distinct (court_id, first_date, last_date),
  foreign key (club_id, court_id) references courts (club_id, id)
);

create function find_hourly_rate(rules jsonb, start_minute integer) returns jsonb language sql
return jsonb_path_query_first(rules, '$[*] ? (@.start <= $minute && $minute < @.end).hourlyRateTetri',
  jsonb_build_object('minute', start_minute));

-- A table becomes a layer with the half hours in which it differs from the court's previous table.
with tables as (
  select *, lag(weekly_rules) over (partition by court_id order by effective_date) as previous_rules
  from price_tables
), layers as (
  select club_id, court_id, effective_date, to_jsonb(array(
    select (
      select coalesce(jsonb_agg(jsonb_build_object(
        'start', lower(minutes), 'end', upper(minutes), 'hourlyRateTetri', rate) order by minutes), '[]')
      from (
        select rate, unnest(range_agg(int4range(start_minute, start_minute + 30))) as minutes
        from generate_series(0, 1770, 30) as start_minute,
          find_hourly_rate(weekly_rules -> weekday_index, start_minute) as rate
        where rate is distinct from find_hourly_rate(previous_rules -> weekday_index, start_minute)
        group by rate) as segments)
    from generate_series(0, 6) as weekday_index order by weekday_index)) as weekly_segments
  from tables
)
insert into price_layers (club_id, court_id, first_date, weekly_segments)
select * from layers where weekly_segments <> '[[], [], [], [], [], [], []]';

drop function find_hourly_rate;
drop table price_tables;

create trigger renew_club_revision after insert or update or delete on price_layers
  for each row execute function renew_parent_club_revision();

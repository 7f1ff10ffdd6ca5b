-- The confirmed results of user_id with or against other_user_id. A player's row with themselves is their total.
create table player_records (
  user_id uuid not null,
  sport sport not null,
  other_user_id uuid not null,
  is_same_team boolean not null check (is_same_team or other_user_id <> user_id),
  match_count integer not null,
  win_count integer not null check (win_count >= 0),
  loss_count integer not null check (loss_count between 0 and match_count - win_count)
);

insert into player_records
select seats.user_id, sport, others.user_id, seats.seat_index / 2 = others.seat_index / 2, count(*),
  count(*) filter (where own_difference > 0), count(*) filter (where own_difference < 0)
from matches
join match_results on match_results.match_id = matches.id
cross join lateral (
  select sum(sign((games ->> 0)::integer - (games ->> 1)::integer)) as set_difference
  from jsonb_array_elements(case when is_last_set_unfinished then sets - (-1) else sets end) as games) as score
join match_seats as seats on seats.match_id = matches.id and seats.user_id is not null
join match_seats as others on others.match_id = matches.id and others.user_id is not null
cross join lateral (
  select case when seats.seat_index < 2 then set_difference else -set_difference end as own_difference) as own_score
where matches.status = 'scored'
group by 1, 2, 3, 4;

-- The ids come from a column that references users, so they need no validation.
alter table player_records
  add primary key (user_id, sport, other_user_id, is_same_team),
  add foreign key (user_id) references users not valid,
  add foreign key (other_user_id) references users not valid;
create index on player_records (user_id, sport, win_count desc, match_count, other_user_id) where is_same_team;

// Every rating equals the end of its history, and each result counts once.

export const RATING_CHECKS = {
  'a rating differs from the end of its history': `
    select user_id, sport, rating_milli, rated_match_count from ratings
    except select user_id, sport, (array_agg(after_milli order by id desc))[1], count(match_id)
      from rating_history group by user_id, sport`,
  'a rating change does not start where the previous one ended': `
    select * from (
      select id, before_milli,
        lag(after_milli) over (partition by user_id, sport order by id) as previous_milli
      from rating_history) as changes
    where before_milli is distinct from previous_milli`,
  'a result was rated from an outdated rating': `
    select match_id, user_id, before_milli, after_milli from rating_history where reason = 'match'
    except select match_id, user_id, before_milli, after_milli from match_seats`,
  'a result does not count exactly once for each of its players': `
    with expected as (
      select match_id, user_id, 1 as expected_count
      from match_results as results join matches on id = match_id join match_seats using (match_id)
      where results.status = 'confirmed' and match_type = 'competitive' and 0 <> (
        select sum(sign((games ->> 0)::integer - (games ->> 1)::integer))
        from jsonb_array_elements(sets) as games)
    ), actual as (
      select match_id, user_id, count(*) as actual_count
      from rating_history where reason = 'match' group by match_id, user_id)
    select * from expected full join actual using (match_id, user_id)
    where expected_count is distinct from actual_count`,
  'a verification or its undoing does not count exactly once': `
    with expected as (
      select player_id as user_id, count(*) + count(*) filter (where is_undone) as expected_count
      from verifications group by player_id
    ), actual as (
      select user_id, count(*) as actual_count
      from rating_history where reason like 'verification%' group by user_id)
    select * from expected full join actual using (user_id)
    where expected_count is distinct from actual_count`,
};

// Partners stay together, and a knockout's results belong to the teams that played.

export const TEAM_STATE_CHECKS = {
  'two partners have different positions, or are in a format without pairs': `
    select team_id from tournament_entries join tournaments on tournaments.id = tournament_id
    group by team_id having count(distinct (tournament_id, is_waitlisted, join_order)) > 1
      or count(*) > min(case format when 'groups_knockout' then team_size else 1 end)`,
  'a team is on two courts at once': `
    select tournament_id, source from tournament_games, unnest(array[source_a, source_b]) as source
    where stage is not null and court_id is not null and score_a is null
    group by tournament_id, source having count(*) > 1`,
  'a final has begun before the games that lead to it have results': `
    select final.id from tournament_games as final join tournament_games as earlier using (tournament_id)
    where final.stage = 'final' and num_nonnulls(final.score_a, final.court_id) > 0
      and earlier.stage not in ('final', 'third_place') and earlier.score_a is null
      and tournament_id not in (select tournament_id from tournament_seeds where withdrawal is not null)`,
};

export const TEAM_HISTORY_CHECKS = {
  // No operation clears a score, so the first one fixes a game's teams.
  'a game accepted scores for different teams': `
    select key from writes where name = 'gameTeams' and is_acknowledged
    group by key having count(distinct value) > 1`,
};

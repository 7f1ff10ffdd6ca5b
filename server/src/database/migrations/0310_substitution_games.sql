-- All the games of fixed teams are round 1, so last_round_number cannot tell who played which.
alter table tournament_substitutions add team_game_ids uuid[] not null default '{}';

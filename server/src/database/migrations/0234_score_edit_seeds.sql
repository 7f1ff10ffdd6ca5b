-- A correction can give a game other teams, so each edit keeps those that it was written for.
alter table tournament_score_edits add seeds smallint[] check (cardinality(seeds) = 2);

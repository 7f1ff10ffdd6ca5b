-- With two indexes that begin with user_id, the planner could read a user's whole history for an agenda.
alter table tournament_entries
  drop constraint tournament_entries_user_id_tournament_id_key,
  add unique (tournament_id, user_id);

alter table tournaments
  add paused_court_ids uuid[] not null default '{}',
  add constraint tournaments_have_court_in_play
    check (paused_court_ids = '{}' or not paused_court_ids @> court_ids);

-- A window holds one notification per topic, so that a move does not replace a change of teams.
alter table notification_windows rename held_content to held_contents;
alter table notification_windows
  alter held_contents type jsonb using jsonb_strip_nulls(jsonb_build_object('essential', held_contents)),
  alter held_contents set default '{}',
  alter held_contents set not null;

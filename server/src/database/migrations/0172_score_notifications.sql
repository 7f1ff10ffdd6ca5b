-- A notification's score is now from its recipient's side, and comes with their outcome.
update notifications
set params = params || jsonb_build_object('score', regexp_replace(params ->> 'score', '(\d+)–(\d+)', '\2–\1', 'g'))
where type = 'matches.scoreToConfirm';

-- An unfinished set is in parentheses, and does not count.
update notifications
set params = params || jsonb_build_object('outcome', (
  select case sign(sum(sign(games[1]::integer - games[2]::integer)))
    when 1 then 'win' when -1 then 'loss' else 'draw' end
  from regexp_matches(params ->> 'score', '(?:^| )(\d+)–(\d+)', 'g') as games))
where type in ('matches.scoreToConfirm', 'matches.resultConfirmed');

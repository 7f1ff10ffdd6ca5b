alter table tournaments add column undo_count integer not null default 0 check (undo_count >= 0);

-- An entry can be removed again once the start is undone.
alter table tournament_substitutions
  add column has_paid boolean not null default false,
  add column has_returned boolean not null default false,
  drop constraint tournament_substitutions_entry_id_fkey,
  add foreign key (entry_id) references tournament_entries on delete cascade;

-- The text of this type now states the end, the format and the fee.
update notifications set params = params || jsonb_build_object(
    'endsAt', to_char((params ->> 'startsAt')::timestamp + (ends_at - starts_at), 'YYYY-MM-DD"T"HH24:MI:SS')
      || right(params ->> 'startsAt', 6),
    'format', format,
    'entryFeeTetri', entry_fee_tetri)
  from tournaments
  where type = 'tournaments.moved' and path = '/tournaments/' || tournaments.id;

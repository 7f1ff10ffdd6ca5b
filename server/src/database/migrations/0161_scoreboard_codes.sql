alter table tournaments add column scoreboard_code text unique;

-- The alphabet has no vowels, which could spell a word, and no characters that look alike.
create function generate_scoreboard_code() returns text language plpgsql as $$
declare
  alphabet constant text := '23456789bcdfghjkmnpqrstvwxz';
  code text;
begin
  loop
    select string_agg(substr(alphabet, 1 + floor(random() * length(alphabet))::integer, 1), '')
      into code from generate_series(1, 6);
    if not exists (select from tournaments where scoreboard_code = code) then
      return code;
    end if;
  end loop;
end
$$;

update tournaments set scoreboard_code = generate_scoreboard_code();

alter table tournaments
  alter column scoreboard_code set default generate_scoreboard_code(),
  alter column scoreboard_code set not null;

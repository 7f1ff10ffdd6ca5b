-- The same tokens, from loops: a query for each record made this the slowest step of an import.
create or replace function build_search_tokens(owner_id uuid, search_keys text[]) returns integer[]
language plpgsql immutable strict parallel safe as $$
declare
  owner_text text := owner_id::text;
  tokens integer[] := array[hashtext(owner_text)];
  search_key text;
begin
  foreach search_key in array search_keys loop
    for start_index in 1..length(search_key) - 2 loop
      tokens := tokens || hashtext(owner_text || substr(search_key, start_index, 3));
    end loop;
  end loop;
  return tokens;
end $$;

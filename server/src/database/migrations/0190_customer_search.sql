-- Folds Georgian, Cyrillic and Latin spellings of a name into one Latin key. No rule looks at the
-- following letter, except for a word's initial "ie", so the key of a prefix is a prefix of the key.
create function build_search_key(source text) returns text
language plpgsql immutable strict parallel safe as $$
declare
  search_key text := regexp_replace(normalize(lower(source), nfd), '[\u0300-\u036f''’ʼьъ]', '', 'g');
begin
  -- An upper-case letter stands for several, which the next step writes out.
  search_key := translate(search_key, 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ', 'abgdevztiklmnopZrstupkgkSCcDcCxjh');
  search_key := translate(search_key, 'абвгґдеєжзиіклмнопрстуфхцчшщыэюя', 'abvggdeeZziiklmnoprstupxcCSWieUA');
  search_key := translate(search_key, 'fqwy-().,"«»„“”', 'pkvi           ');
  search_key := replace(replace(replace(search_key, 'W', 'SC'), 'S', 'sh'), 'C', 'ch');
  search_key := replace(replace(replace(replace(search_key, 'Z', 'zh'), 'D', 'dz'), 'U', 'iu'), 'A', 'ia');
  -- Cotne and Tsotne, Jaba and Dzhaba, Xatia and Khatia, Alex and Aleks.
  search_key := replace(replace(replace(replace(search_key, 'c', 'ts'), 'j', 'dzh'), 'x', 'kh'), 'ks', 'kh');
  -- Sophia and Sofia, Hanna and Ganna.
  search_key := regexp_replace(regexp_replace(search_key, '(?<=[gpt])h', '', 'g'), '(?<![ksz])h', 'g', 'g');
  -- Yelena and Elena, Georgiy and Giorgi.
  search_key := replace(regexp_replace(search_key, '\mie', 'e', 'g'), 'ge', 'gi');
  -- Anna and Ana. A back reference would be ten times as slow as this list of the remaining letters.
  return regexp_replace(search_key, 'a(?=a)|b(?=b)|d(?=d)|e(?=e)|g(?=g)|h(?=h)|i(?=i)|k(?=k)|l(?=l)|m(?=m)'
    '|n(?=n)|o(?=o)|p(?=p)|r(?=r)|s(?=s)|t(?=t)|u(?=u)|v(?=v)|z(?=z)| (?= )', '', 'g');
end $$;

-- Hashes each trigram with the owner, so that a search reads no other owner's index entries, as it
-- would with pg_trgm. The owner's own token serves a search that has no trigram.
create function build_search_tokens(owner_id uuid, search_keys text[]) returns integer[]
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

-- An erased record is found by its reference.
alter table customers add column search_key text not null generated always as (
  build_search_key(' ' || coalesce(name, left(id::text, 8)) || ' ') || coalesce(phone, '')) stored;
create index customers_search on customers using gin (build_search_tokens(owner_id, array[search_key]))
  with (gin_pending_list_limit = 64);
create index customers_by_last_visit
  on customers (owner_id, is_listed desc, last_visit_at desc nulls last, name, id) include (search_key);

alter table clubs add column slug text, add column amenities text[] not null default '{}';
alter table products add column is_listed boolean not null default true;

create index on matches (club_id, starts_at) where status = 'open';
create index on tournaments (club_id, starts_at) where status = 'open';

-- A club keeps every slug that it has had, so that a printed one never leads to another club.
create table club_slugs (
  slug text primary key check (slug ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length(slug) between 3 and 40),
  club_id uuid not null,
  unique (club_id, slug)
);

-- Transliterates Georgian, Cyrillic, Armenian and Greek, and drops the letters of any other script.
create function build_slug(name text) returns text language plpgsql immutable strict as $$
declare
  slug text := regexp_replace(lower(normalize(name, nfkd)), '[\u0300-\u036f''’ʼьъ]', '', 'g');
  rule text[];
begin
  foreach rule slice 1 in array array[
    ['[ჟжժ]', 'zh'], ['[ღղ]', 'gh'], ['[შшշ]', 'sh'], ['[ჩჭчչճχ]', 'ch'], ['[ცწцցծ]', 'ts'],
    ['[ძձ]', 'dz'], ['[ხхխ]', 'kh'], ['щ', 'shch'], ['ю', 'yu'], ['я', 'ya'], ['ու', 'u'],
    ['θ', 'th'], ['ψ', 'ps'], ['ß', 'ss'], ['æ', 'ae']]
  loop
    slug := regexp_replace(slug, rule[1], rule[2], 'g');
  end loop;
  slug := translate(slug, 'აბგდევზთიკლმნოპრსტუფქყჯჰ', 'abgdevztiklmnoprstupkqjh');
  slug := translate(slug, 'абвгґдеєзиіклмнопрстуфыэ', 'abvggdeeziiklmnoprstufye');
  slug := translate(slug, 'աբգդեզէըթիլկհմյնոպջռսվտրւփքօֆ', 'abgdezeytilkhmynopjrsvtrvpkof');
  slug := translate(slug, 'αβγδεζηικλμνξοπρσςτυφωıøłđ', 'avgdeziiklmnxoprsstyfoiold');
  return trim('-' from left(trim('-' from regexp_replace(slug, '[^a-z0-9]+', '-', 'g')), 34));
end $$;

-- For "Blue Ridge Padel", takes the first free one of blue-ridge, blue-ridge-padel, blue-ridge-padel-2 and so on.
create function claim_club_slug(club_id uuid, name text) returns text language plpgsql as $$
declare
  full_slug text := build_slug(name);
  candidate text := regexp_replace(full_slug, '(-(padeli?|tenn?isi?|[ck]lubi?))+$', '');
  suffix integer := 1;
begin
  if length(full_slug) < 3 then full_slug := ltrim(full_slug || '-club', '-'); end if;
  loop
    insert into club_slugs select candidate, club_id where length(candidate) >= 3 on conflict do nothing;
    if found then return candidate; end if;
    candidate := concat_ws('-', full_slug, nullif(suffix, 1));
    suffix := suffix + 1;
  end loop;
end $$;

do $$
declare
  club record;
begin
  for club in select id from clubs where status = 'active' order by created_at, id loop
    update clubs set slug = claim_club_slug(id, name) where id = club.id;
  end loop;
end $$;

alter table club_slugs add foreign key (club_id) references clubs deferrable initially deferred;
alter table clubs
  add foreign key (id, slug) references club_slugs (club_id, slug),
  add constraint clubs_slug_check check (slug is not null or status <> 'active');

-- An application claims no slug, because anyone can apply under any name.
create function assign_club_slug() returns trigger language plpgsql as $$
begin
  new.slug := claim_club_slug(new.id, new.name);
  return new;
end $$;

create trigger assign_slug before insert or update of status on clubs
  for each row when (new.status = 'active' and new.slug is null) execute function assign_club_slug();

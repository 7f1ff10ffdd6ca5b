alter table lesson_types
  add column extra_student_price_tetri integer check (extra_student_price_tetri >= 0);

alter table lessons
  add column extra_student_count integer not null default 0 check (extra_student_count between 0 and 3),
  add column series_id uuid;
create index on lessons (series_id) where series_id is not null;

alter table coaches
  add column languages text[] not null default '{}' check (languages <@ '{en, ka, ru, uk}');
update coaches set languages = array(select key from jsonb_each_text(bios) where value <> '' order by key);
